import type { Texts } from '../../language';

export const settings = {
  title: {
    en: 'Profile & settings',
    de: 'Profil & Einstellungen',
    fr: 'Profil et réglages',
    it: 'Profilo e impostazioni',
  },
  hint: {
    en: 'Photo, privacy, language',
    de: 'Foto, Privatsphäre, Sprache',
    fr: 'Photo, vie privée, langue',
    it: 'Foto, privacy, lingua',
  },
  privacy: { en: 'Privacy', de: 'Privatsphäre', fr: 'Vie privée', it: 'Privacy' },
  app: { en: 'App', de: 'App', fr: 'Application', it: 'App' },
  photo: {
    choose: {
      en: 'Choose a photo',
      de: 'Foto wählen',
      fr: 'Choisir une photo',
      it: 'Scegli una foto',
    },
    change: { en: 'Change photo', de: 'Foto ändern', fr: 'Changer de photo', it: 'Cambia la foto' },
    remove: {
      en: 'Remove photo',
      de: 'Foto entfernen',
      fr: 'Retirer la photo',
      it: 'Rimuovi la foto',
    },
    removeQuestion: {
      en: 'Remove your photo?',
      de: 'Ihr Foto entfernen?',
      fr: 'Retirer votre photo ?',
      it: 'Rimuovere la sua foto?',
    },
    removeHint: {
      en: 'People then see your initials instead.',
      de: 'Die anderen sehen dann Ihre Initialen.',
      fr: 'Les autres verront vos initiales à la place.',
      it: 'Gli altri vedranno le sue iniziali.',
    },
    saving: {
      en: 'Saving your photo…',
      de: 'Ihr Foto wird gespeichert …',
      fr: 'Enregistrement de votre photo…',
      it: 'Salvataggio della foto…',
    },
    failed: {
      en: 'Your photo was not saved',
      de: 'Ihr Foto wurde nicht gespeichert',
      fr: 'Votre photo n’a pas été enregistrée',
      it: 'La sua foto non è stata salvata',
    },
  },
  bio: {
    label: { en: 'About me', de: 'Über mich', fr: 'À propos de moi', it: 'Su di me' },
    prompt: {
      en: 'A few words about you',
      de: 'Ein paar Worte über Sie',
      fr: 'Quelques mots sur vous',
      it: 'Qualche parola su di lei',
    },
    remove: {
      en: 'Remove “About me”',
      de: '«Über mich» entfernen',
      fr: 'Retirer « À propos de moi »',
      it: 'Rimuovi «Su di me»',
    },
    removeQuestion: {
      en: 'Remove the text about you?',
      de: 'Den Text über Sie entfernen?',
      fr: 'Retirer le texte qui vous présente ?',
      it: 'Rimuovere il testo su di lei?',
    },
    readers: {
      en: 'Everyone in the region and in your groups can read this.',
      de: 'Alle in der Region und in Ihren Gruppen können das lesen.',
      fr: 'Toute la région et vos groupes peuvent lire ce texte.',
      it: 'Tutti nella regione e nei suoi gruppi possono leggerlo.',
    },
  },
  name: {
    ask: {
      en: 'Ask {{name}}: {{contact}}',
      de: 'Fragen Sie {{name}}: {{contact}}',
      fr: 'Adressez-vous à {{name}} : {{contact}}',
      it: 'Si rivolga a {{name}}: {{contact}}',
    },
    label: { en: 'Your name', de: 'Ihr Name', fr: 'Votre nom', it: 'Il suo nome' },
    locked: {
      en: 'You cannot change it yourself.',
      de: 'Sie können ihn nicht selbst ändern.',
      fr: 'Vous ne pouvez pas le modifier vous-même.',
      it: 'Non può cambiarlo da sé.',
    },
  },
  visibility: {
    label: {
      en: 'Who sees my posts',
      de: 'Wer meine Beiträge sieht',
      fr: 'Qui voit mes publications',
      it: 'Chi vede i miei post',
    },
    hint: {
      en: 'New posts start with this choice. You can change it for each post.',
      de: 'Neue Beiträge beginnen mit dieser Wahl. Sie können sie bei jedem Beitrag ändern.',
      fr: 'Ce choix est proposé pour vos nouvelles publications. Vous pouvez le changer à chaque fois.',
      it: 'I nuovi post partono con questa scelta. Può cambiarla per ogni post.',
    },
  },
  blocked: {
    title: {
      en: 'Blocked people',
      de: 'Blockierte Personen',
      fr: 'Personnes bloquées',
      it: 'Persone bloccate',
    },
    unseen: {
      en: 'Someone whose profile you no longer see',
      de: 'Eine Person, deren Profil Sie nicht mehr sehen',
      fr: 'Une personne dont vous ne voyez plus le profil',
      it: 'Una persona di cui non vede più il profilo',
    },
    empty: {
      en: 'You have blocked nobody',
      de: 'Sie haben niemanden blockiert',
      fr: 'Vous n’avez bloqué personne',
      it: 'Non ha bloccato nessuno',
    },
    emptyHint: {
      en: 'If someone bothers you, open their profile and tap the three dots.',
      de: 'Wenn Sie jemand belästigt, öffnen Sie das Profil der Person und tippen Sie auf die drei Punkte.',
      fr: 'Si quelqu’un vous importune, ouvrez son profil et touchez les trois points.',
      it: 'Se qualcuno la infastidisce, apra il suo profilo e tocchi i tre puntini.',
    },
  },
  signOut: {
    label: { en: 'Sign out', de: 'Abmelden', fr: 'Se déconnecter', it: 'Esci' },
    question: { en: 'Sign out?', de: 'Abmelden?', fr: 'Se déconnecter ?', it: 'Uscire?' },
    hint: {
      en: 'To sign in again, you need a new SMS code.',
      de: 'Zum erneuten Anmelden brauchen Sie einen neuen SMS-Code.',
      fr: 'Pour vous reconnecter, il vous faudra un nouveau code SMS.',
      it: 'Per accedere di nuovo le servirà un nuovo codice SMS.',
    },
    drafts_one: {
      en: '{{count}} draft has not been sent and will be deleted.',
      de: '{{count}} Entwurf ist nicht gesendet und wird gelöscht.',
      fr: '{{count}} brouillon n’a pas été envoyé et sera supprimé.',
      it: '{{count}} bozza non è stata inviata e sarà eliminata.',
    },
    drafts_other: {
      en: '{{count}} drafts have not been sent and will be deleted.',
      de: '{{count}} Entwürfe sind nicht gesendet und werden gelöscht.',
      fr: '{{count}} brouillons n’ont pas été envoyés et seront supprimés.',
      it: '{{count}} bozze non sono state inviate e saranno eliminate.',
    },
    noWayBack: {
      en: 'Your account has no number, so you could not sign in again. Give a new number first.',
      de: 'Ihr Konto hat keine Nummer. Sie könnten sich deshalb nicht wieder anmelden. Geben Sie zuerst eine neue Nummer an.',
      fr: 'Votre compte n’a pas de numéro : vous ne pourriez pas vous reconnecter. Indiquez d’abord un nouveau numéro.',
      it: 'Il suo account non ha un numero: non potrebbe più accedere. Indichi prima un nuovo numero.',
    },
  },
} as const satisfies Texts;
