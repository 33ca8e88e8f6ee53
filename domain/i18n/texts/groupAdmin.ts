import type { Texts } from '../../language';

export const groupAdmin = {
  form: {
    found: {
      en: 'Start a group',
      de: 'Gruppe gründen',
      fr: 'Créer un groupe',
      it: 'Crea un gruppo',
    },
    create: {
      en: 'Create group',
      de: 'Gruppe gründen',
      fr: 'Créer le groupe',
      it: 'Crea il gruppo',
    },
    foundHint: {
      en: 'You become its owner and its contact person. The whole region can find it.',
      de: 'Sie übernehmen die Leitung und sind Kontaktperson. Die ganze Region kann die Gruppe finden.',
      fr: 'Vous en serez responsable et personne de contact. Toute la région pourra le trouver.',
      it: 'Ne sarà responsabile e persona di contatto. Tutta la regione potrà trovarlo.',
    },
    edit: {
      en: 'Edit portrait',
      de: 'Porträt bearbeiten',
      fr: 'Modifier la présentation',
      it: 'Modifica il ritratto',
    },
    editHint: {
      en: 'Name, picture, website and who can join',
      de: 'Name, Bild, Website und Beitritt',
      fr: 'Nom, image, site web et adhésion',
      it: 'Nome, immagine, sito web e adesione',
    },
    name: { en: 'Name', de: 'Name', fr: 'Nom', it: 'Nome' },
    kind: { en: 'Kind of group', de: 'Art der Gruppe', fr: 'Type de groupe', it: 'Tipo di gruppo' },
    municipality: { en: 'Municipality', de: 'Gemeinde', fr: 'Commune', it: 'Comune' },
    description: { en: 'Description', de: 'Beschreibung', fr: 'Description', it: 'Descrizione' },
    contactHint: {
      en: 'Optional. The whole region sees it.',
      de: 'Freiwillig. Die ganze Region sieht diese Angabe.',
      fr: 'Facultatif. Toute la région le voit.',
      it: 'Facoltativo. Lo vede tutta la regione.',
    },
    openingHours: {
      en: 'Opening hours',
      de: 'Öffnungszeiten',
      fr: 'Heures d’ouverture',
      it: 'Orari di apertura',
    },
    address: { en: 'Address', de: 'Adresse', fr: 'Adresse', it: 'Indirizzo' },
    phone: { en: 'Phone', de: 'Telefon', fr: 'Téléphone', it: 'Telefono' },
    email: { en: 'E-mail', de: 'E-Mail', fr: 'E-mail', it: 'E-mail' },
    website: {
      en: 'Website (optional)',
      de: 'Website (freiwillig)',
      fr: 'Site web (facultatif)',
      it: 'Sito web (facoltativo)',
    },
    picture: { en: 'Picture', de: 'Bild', fr: 'Image', it: 'Immagine' },
    choosePicture: {
      en: 'Choose a picture',
      de: 'Bild wählen',
      fr: 'Choisir une image',
      it: 'Scegli un’immagine',
    },
    removePicture: {
      en: 'Remove the picture',
      de: 'Bild entfernen',
      fr: 'Retirer l’image',
      it: 'Rimuovi l’immagine',
    },
    joinMode: { en: 'Joining', de: 'Beitritt', fr: 'Adhésion', it: 'Adesione' },
    joinModes: {
      open: { en: 'Open to all', de: 'Offen für alle', fr: 'Ouvert à tous', it: 'Aperto a tutti' },
      request: { en: 'On request', de: 'Auf Anfrage', fr: 'Sur demande', it: 'Su richiesta' },
    },
  },
  requested: {
    title: {
      en: 'Requests to join',
      de: 'Beitritts\u00adanfragen',
      fr: 'Demandes d’adhésion',
      it: 'Richieste di adesione',
    },
    empty: {
      en: 'Nobody is waiting',
      de: 'Niemand wartet',
      fr: 'Personne n’attend',
      it: 'Nessuno è in attesa',
    },
    emptyHint: {
      en: 'You are notified when someone asks to join.',
      de: 'Sie werden benachrichtigt, wenn jemand beitreten möchte.',
      fr: 'Vous recevrez une notification à chaque demande.',
      it: 'Riceverà una notifica a ogni richiesta.',
    },
  },
  removed: {
    title: {
      en: 'Removed people',
      de: 'Entfernte Personen',
      fr: 'Personnes retirées',
      it: 'Persone rimosse',
    },
    empty: {
      en: 'Nobody has been removed',
      de: 'Niemand wurde entfernt',
      fr: 'Personne n’a été retiré',
      it: 'Nessuno è stato rimosso',
    },
    emptyHint: {
      en: 'Someone you remove cannot join again until you allow it here.',
      de: 'Wer entfernt wurde, kann erst wieder beitreten, wenn Sie es hier erlauben.',
      fr: 'Une personne retirée ne peut revenir que si vous l’autorisez ici.',
      it: 'Chi viene rimosso può tornare solo se lo consente qui.',
    },
  },
  decisions: {
    approve: { en: 'Approve', de: 'Aufnehmen', fr: 'Accepter', it: 'Accetta' },
    refuse: { en: 'Decline', de: 'Ablehnen', fr: 'Refuser', it: 'Rifiuta' },
    pardon: {
      en: 'Allow to join again',
      de: 'Beitritt wieder erlauben',
      fr: 'Autoriser à revenir',
      it: 'Consenti di tornare',
    },
  },
  title: {
    en: 'Manage group',
    de: 'Gruppe verwalten',
    fr: 'Gérer le groupe',
    it: 'Gestisci il gruppo',
  },
  members: {
    en: 'Members and roles',
    de: 'Mitglieder und Rollen',
    fr: 'Membres et rôles',
    it: 'Membri e ruoli',
  },
  close: {
    en: 'Close the group',
    de: 'Gruppe auflösen',
    fr: 'Dissoudre le groupe',
    it: 'Sciogli il gruppo',
  },
  closeQuestion: {
    en: 'Close {{name}} for good?',
    de: '{{name}} endgültig auflösen?',
    fr: 'Dissoudre définitivement {{name}} ?',
    it: 'Sciogliere definitivamente {{name}}?',
  },
  closeWarning: {
    en: 'Its posts, events, forum, teams, chats and enquiries are deleted for everyone. This cannot be undone.',
    de: 'Beiträge, Anlässe, Forum, Teams, Chats und Anfragen werden für alle gelöscht. Das lässt sich nicht rückgängig machen.',
    fr: 'Ses publications, événements, forum, équipes, conversations et demandes seront supprimés pour tout le monde. C’est irréversible.',
    it: 'Post, eventi, forum, squadre, chat e richieste saranno eliminati per tutti. L’operazione è definitiva.',
  },
} as const satisfies Texts;
