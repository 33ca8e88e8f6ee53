import type { Texts } from '../../language';

export const family = {
  title: { en: 'My family', de: 'Meine Familie', fr: 'Ma famille', it: 'La mia famiglia' },
  hint: {
    en: 'Children and others whom you answer for',
    de: 'Kinder und andere, für die Sie zusagen',
    fr: 'Enfants et autres proches pour qui vous répondez',
    it: 'Figli e altre persone per cui risponde',
  },
  empty: {
    en: 'Nobody is on your list',
    de: 'Ihre Liste ist leer',
    fr: 'Votre liste est vide',
    it: 'Il suo elenco è vuoto',
  },
  explanation: {
    en: 'Add your children, or others in your care, and answer for them at events. They need no account. Only you, the admins of their groups and the organisers of their events see their names.',
    de: 'Tragen Sie Ihre Kinder oder andere Personen in Ihrer Obhut ein und sagen Sie bei Anlässen für sie zu. Ein Konto brauchen sie nicht. Die Namen sehen nur Sie, die Admins ihrer Gruppen und wer ihre Anlässe organisiert.',
    fr: 'Ajoutez vos enfants ou d’autres personnes à votre charge, et répondez pour eux aux événements. Ils n’ont pas besoin de compte. Seuls vous, les admins de leurs groupes et l’organisation de leurs événements voyez leurs prénoms.',
    it: 'Aggiunga i suoi figli o altre persone a suo carico e risponda per loro agli eventi. Non serve un account. I nomi sono visibili solo a lei, agli admin dei loro gruppi e a chi organizza i loro eventi.',
  },
  add: {
    en: 'Add a person',
    de: 'Person hinzufügen',
    fr: 'Ajouter une personne',
    it: 'Aggiungi una persona',
  },
  firstName: { en: 'First name', de: 'Vorname', fr: 'Prénom', it: 'Nome' },
  groups: { en: 'Takes part in', de: 'Macht mit bei', fr: 'Fait partie de', it: 'Fa parte di' },
  teams: { en: 'Teams', de: 'Teams', fr: 'Équipes', it: 'Squadre' },
  teamsHint: {
    en: 'A team appears here once an admin has added you to it, so that you see its dates.',
    de: 'Ein Team erscheint hier, sobald ein Admin Sie aufgenommen hat, damit Sie seine Termine sehen.',
    fr: 'Une équipe apparaît ici dès qu’un admin vous y a ajouté, pour que vous en voyiez les dates.',
    it: 'Una squadra compare qui quando un admin vi aggiunge lei, così ne vede le date.',
  },
  noGroups: {
    en: 'In no group',
    de: 'In keiner Gruppe',
    fr: 'Dans aucun groupe',
    it: 'In nessun gruppo',
  },
  enrol: {
    en: 'Enrol a child',
    de: 'Kind anmelden',
    fr: 'Inscrire un enfant',
    it: 'Iscrivi un figlio',
  },
  with: { en: 'With {{names}}', de: 'Mit {{names}}', fr: 'Avec {{names}}', it: 'Con {{names}}' },
  remove: {
    en: 'Remove from my list',
    de: 'Von meiner Liste entfernen',
    fr: 'Retirer de ma liste',
    it: 'Togli dal mio elenco',
  },
  removeQuestion: {
    en: 'Remove {{name}}?',
    de: '{{name}} entfernen?',
    fr: 'Retirer {{name}} ?',
    it: 'Togliere {{name}}?',
  },
  removeWarning: {
    en: 'Their places at events are given up, and they disappear from every list.',
    de: 'Die Plätze an Anlässen werden frei, und der Name verschwindet von allen Listen.',
    fr: 'Ses places aux événements sont libérées, et son prénom disparaît de toutes les listes.',
    it: 'I suoi posti agli eventi si liberano e il nome sparisce da tutti gli elenchi.',
  },
} as const satisfies Texts;
