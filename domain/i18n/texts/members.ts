import type { Texts } from '../../language';

export const members = {
  search: {
    en: 'Search members',
    de: 'Mitglieder suchen',
    fr: 'Rechercher un membre',
    it: 'Cerca un membro',
  },
  noMatch: {
    en: 'Nobody found',
    de: 'Niemand gefunden',
    fr: 'Aucun résultat',
    it: 'Nessuno trovato',
  },
  noMatchHint: {
    en: 'Try the start of a first or last name.',
    de: 'Versuchen Sie den Anfang eines Vor- oder Nachnamens.',
    fr: 'Essayez le début d’un prénom ou d’un nom.',
    it: 'Provi l’inizio di un nome o di un cognome.',
  },
  invite: {
    en: 'Invite members',
    de: 'Mitglieder einladen',
    fr: 'Inviter des membres',
    it: 'Invita membri',
  },
  invitation: {
    en: 'Join “{{name}}” on Tilia, the app for our village. You will find us under Village, then Groups.',
    de: 'Machen Sie mit bei «{{name}}» auf Tilia, der App für unser Dorf. Sie finden uns unter Dorf, dann Gruppen.',
    fr: 'Rejoignez «\u00a0{{name}}\u00a0» sur Tilia, l’application de notre village. Vous nous trouverez sous Village, puis Groupes.',
    it: 'Si unisca a «{{name}}» su Tilia, l’app del nostro paese. Ci trova sotto Paese, poi Gruppi.',
  },
  options: {
    en: 'Manage {{name}}',
    de: '{{name}} verwalten',
    fr: 'Gérer {{name}}',
    it: 'Gestisci {{name}}',
  },
  make: {
    member: {
      en: 'Make a plain member',
      de: 'Zum einfachen Mitglied machen',
      fr: 'Passer simple membre',
      it: 'Rendi membro semplice',
    },
    editor: {
      en: 'Make an editor',
      de: 'In die Redaktion aufnehmen',
      fr: 'Nommer à la rédaction',
      it: 'Nomina in redazione',
    },
    admin: { en: 'Make an admin', de: 'Zum Admin machen', fr: 'Nommer admin', it: 'Nomina admin' },
    owner: {
      en: 'Make an owner',
      de: 'In die Leitung aufnehmen',
      fr: 'Nommer responsable',
      it: 'Nomina responsabile',
    },
  },
  may: {
    member: {
      en: 'Takes part in the forum and the chat.',
      de: 'Macht im Forum und im Chat mit.',
      fr: 'Participe au forum et à la conversation.',
      it: 'Partecipa al forum e alla chat.',
    },
    editor: {
      en: 'Also posts in the group’s name, and reads and answers its inbox.',
      de: 'Schreibt auch im Namen der Gruppe, liest und beantwortet den Posteingang.',
      fr: 'Publie aussi au nom du groupe, lit sa boîte de réception et y répond.',
      it: 'Pubblica anche a nome del gruppo, legge la posta in arrivo e risponde.',
    },
    admin: {
      en: 'Also manages members, teams and the portrait.',
      de: 'Verwaltet auch Mitglieder, Teams und das Porträt.',
      fr: 'Gère aussi les membres, les équipes et la présentation.',
      it: 'Gestisce anche membri, squadre e ritratto.',
    },
    owner: {
      en: 'Also names and removes owners, and can close the group.',
      de: 'Bestimmt auch die Leitung und kann die Gruppe auflösen.',
      fr: 'Nomme et révoque aussi les responsables, et peut dissoudre le groupe.',
      it: 'Nomina e revoca anche i responsabili e può sciogliere il gruppo.',
    },
  },
  ownerQuestion: {
    en: 'Make {{name}} an owner?',
    de: '{{name}} in die Leitung aufnehmen?',
    fr: 'Nommer {{name}} responsable ?',
    it: 'Nominare {{name}} responsabile?',
  },
  stepDownQuestion: {
    en: 'Give up your role?',
    de: 'Ihre Rolle abgeben?',
    fr: 'Renoncer à votre rôle ?',
    it: 'Rinunciare al suo ruolo?',
  },
  stepDownWarning: {
    en: 'Only someone else can give it back to you.',
    de: 'Nur jemand anderes kann sie Ihnen zurückgeben.',
    fr: 'Seule une autre personne pourra vous le rendre.',
    it: 'Solo un’altra persona potrà restituirglielo.',
  },
  remove: {
    en: 'Remove from the group',
    de: 'Aus der Gruppe entfernen',
    fr: 'Retirer du groupe',
    it: 'Rimuovi dal gruppo',
  },
  removeQuestion: {
    en: 'Remove {{name}}?',
    de: '{{name}} entfernen?',
    fr: 'Retirer {{name}} ?',
    it: 'Rimuovere {{name}}?',
  },
  removeWarning: {
    en: 'They lose the forum, the chats and internal events at once, and cannot join again unless an admin allows it.',
    de: 'Die Person verliert sofort Forum, Chats und interne Anlässe. Sie kann nur wieder beitreten, wenn ein Admin es erlaubt.',
    fr: 'Cette personne perd aussitôt le forum, les conversations et les événements internes, et ne peut revenir qu’avec l’accord d’un admin.',
    it: 'La persona perde subito forum, chat ed eventi interni e può tornare solo se un admin lo consente.',
  },
} as const satisfies Texts;
