import type { Texts } from '../../language';

export const people = {
  neighbours: { en: 'Neighbours', de: 'Nachbarschaft', fr: 'Voisinage', it: 'Vicinato' },
  neighboursHint: {
    en: 'Who lives in {{municipality}}',
    de: 'Wer in {{municipality}} wohnt',
    fr: 'Qui habite {{municipality, atPlace}}',
    it: 'Chi abita a {{municipality}}',
  },
  viewOwn: {
    en: 'View your profile',
    de: 'Ihr Profil ansehen',
    fr: 'Voir votre profil',
    it: 'Veda il suo profilo',
  },
  search: {
    en: 'Search by name',
    de: 'Nach Namen suchen',
    fr: 'Chercher un nom',
    it: 'Cerca per nome',
  },
  nobodyFound: {
    en: 'Nobody by that name',
    de: 'Niemand mit diesem Namen',
    fr: 'Personne de ce nom',
    it: 'Nessuno con questo nome',
  },
  nobodyListed: {
    en: 'Nobody is listed yet',
    de: 'Noch ist niemand eingetragen',
    fr: 'Personne ne figure encore ici',
    it: 'Non c’è ancora nessuno',
  },
  whoIsListed: {
    en: 'You see the people of {{municipality}} who use Tilia and want to be listed. To reach anyone else in the region, tap their name on a post.',
    de: 'Sie sehen, wer in {{municipality}} Tilia nutzt und eingetragen sein möchte. Andere aus der Region erreichen Sie über den Namen bei einem Beitrag.',
    fr: 'Vous voyez les personnes qui utilisent Tilia {{municipality, atPlace}} et souhaitent figurer ici. Pour joindre une autre personne de la région, touchez son nom sur une publication.',
    it: 'Qui vede chi usa Tilia a {{municipality}} e desidera comparire nell’elenco. Per raggiungere altre persone della regione, tocchi il loro nome in un post.',
  },
  invite: {
    en: 'Invite someone',
    de: 'Jemanden einladen',
    fr: 'Inviter quelqu’un',
    it: 'Invita qualcuno',
  },
  invitation: {
    en: 'Join me on Tilia, the app for neighbours in {{municipality}}: news, events, help and a market, with no ads.',
    de: 'Auch dabei? Tilia ist die App für die Nachbarschaft in {{municipality}}: Neuigkeiten, Anlässe, Hilfe und ein Markt, ohne Werbung.',
    fr: 'On se retrouve sur Tilia\u00a0? C’est l’application du voisinage {{municipality, atPlace}}\u00a0: actualités, événements, entraide et marché, sans publicité.',
    it: 'Ci vediamo su Tilia? È l’app del vicinato a {{municipality}}: notizie, eventi, aiuto e un mercatino, senza pubblicità.',
  },
  profile: { en: 'Profile', de: 'Profil', fr: 'Profil', it: 'Profilo' },
  editProfile: {
    en: 'Edit profile',
    de: 'Profil bearbeiten',
    fr: 'Modifier le profil',
    it: 'Modifica il profilo',
  },
  options: {
    en: 'Profile options',
    de: 'Optionen zum Profil',
    fr: 'Options du profil',
    it: 'Opzioni del profilo',
  },
  block: { en: 'Block', de: 'Blockieren', fr: 'Bloquer', it: 'Blocca' },
  unblock: { en: 'Unblock', de: 'Blockierung aufheben', fr: 'Débloquer', it: 'Sblocca' },
  blockQuestion: {
    en: 'Block {{name}}?',
    de: '{{name}} blockieren?',
    fr: 'Bloquer {{name}} ?',
    it: 'Bloccare {{name}}?',
  },
  blockMeaning: {
    en: 'This person can then no longer write to you directly, and you get no notifications from them. We do not tell them.',
    de: 'Diese Person kann Ihnen dann nicht mehr direkt schreiben, und Sie erhalten keine Mitteilungen mehr von ihr. Wir sagen es ihr nicht.',
    fr: 'Cette personne ne pourra plus vous écrire directement et vous ne recevrez plus de notifications de sa part. Nous ne l’en informons pas.',
    it: 'Questa persona non potrà più scriverle direttamente e lei non ne riceverà più notifiche. Non la avvisiamo.',
  },
  blocked: {
    en: 'You have blocked this person',
    de: 'Sie haben diese Person blockiert',
    fr: 'Vous avez bloqué cette personne',
    it: 'Ha bloccato questa persona',
  },
} as const satisfies Texts;
