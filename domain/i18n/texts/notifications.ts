import type { Texts } from '../../language';

export const notifications = {
  title: { en: 'Notifications', de: 'Mitteilungen', fr: 'Notifications', it: 'Notifiche' },
  new: { en: 'New', de: 'Neu', fr: 'Nouveau', it: 'Nuovo' },
  unknown: {
    en: 'News from Tilia',
    de: 'Neues aus Tilia',
    fr: 'Du nouveau dans Tilia',
    it: 'Novità da Tilia',
  },
  empty: {
    en: 'No notifications yet',
    de: 'Noch keine Mitteilungen',
    fr: 'Pas encore de notifications',
    it: 'Ancora nessuna notifica',
  },
  emptyHint: {
    en: 'Comments on your posts and news of your groups and events will show here.',
    de: 'Hier erscheinen Kommentare zu Ihren Beiträgen und Neues von Ihren Gruppen und Anlässen.',
    fr: 'Les commentaires sur vos publications et les nouvelles de vos groupes et événements s’afficheront ici.',
    it: 'Qui compariranno i commenti ai suoi post e le novità dei suoi gruppi ed eventi.',
  },
  settings: {
    en: 'Notification settings',
    de: 'Mitteilungen einstellen',
    fr: 'Réglages des notifications',
    it: 'Impostazioni delle notifiche',
  },
  settingsHint: {
    en: 'Choose what Tilia tells you about. A moderator’s decision always reaches you.',
    de: 'Wählen Sie, worüber Tilia Sie informiert. Entscheide der Moderation erhalten Sie immer.',
    fr: 'Choisissez ce dont Tilia vous informe. Les décisions de la modération vous parviennent toujours.',
    it: 'Scelga di che cosa Tilia la informa. Le decisioni della moderazione le arrivano sempre.',
  },
  question: {
    en: 'Get your municipality’s alerts?',
    de: 'Warnungen Ihrer Gemeinde erhalten?',
    fr: 'Recevoir les alertes de votre commune ?',
    it: 'Vuole ricevere le allerte del suo comune?',
  },
  questionHint: {
    en: 'If the water must be boiled or a road is closed, your phone tells you at once. You also hear of messages and of changes to your dates.',
    de: 'Muss das Wasser abgekocht werden oder ist eine Strasse gesperrt, meldet es Ihr Telefon sofort. Sie erfahren auch von Nachrichten und geänderten Terminen.',
    fr: 'S’il faut bouillir l’eau ou qu’une route est fermée, votre téléphone vous avertit aussitôt. Il vous signale aussi les messages et les changements dans votre agenda.',
    it: 'Se bisogna far bollire l’acqua o una strada è chiusa, il telefono la avvisa subito. Le segnala anche i messaggi e i cambiamenti nella sua agenda.',
  },
  allow: {
    en: 'Allow notifications',
    de: 'Mitteilungen erlauben',
    fr: 'Autoriser les notifications',
    it: 'Consenti le notifiche',
  },
  notNow: { en: 'Not now', de: 'Jetzt nicht', fr: 'Pas maintenant', it: 'Non ora' },
  alertsOff: {
    en: 'This phone does not tell you of alerts',
    de: 'Dieses Telefon meldet keine Warnungen',
    fr: 'Ce téléphone ne signale pas les alertes',
    it: 'Questo telefono non segnala le allerte',
  },
  turnOn: { en: 'Turn on', de: 'Einschalten', fr: 'Activer', it: 'Attiva' },
  channels: {
    alerts: {
      en: 'Your municipality’s alerts',
      de: 'Warnungen Ihrer Gemeinde',
      fr: 'Alertes de votre commune',
      it: 'Allerte del suo comune',
    },
    default: {
      en: 'All other notifications',
      de: 'Alle anderen Mitteilungen',
      fr: 'Toutes les autres notifications',
      it: 'Tutte le altre notifiche',
    },
  },
  refused: {
    en: 'This phone shows no notifications',
    de: 'Dieses Telefon zeigt keine Mitteilungen',
    fr: 'Ce téléphone n’affiche pas de notifications',
    it: 'Questo telefono non mostra notifiche',
  },
  refusedHint: {
    en: 'You see them only in Tilia. You can allow them in your phone’s settings.',
    de: 'Sie sehen sie nur in Tilia. In den Einstellungen Ihres Telefons können Sie sie erlauben.',
    fr: 'Vous ne les voyez que dans Tilia. Vous pouvez les autoriser dans les réglages du téléphone.',
    it: 'Le vede solo in Tilia. Può consentirle nelle impostazioni del telefono.',
  },
  categories: {
    answerReminders: {
      label: {
        en: 'Reminders to answer',
        de: 'Erinnerung ans Antworten',
        fr: 'Rappels pour répondre',
        it: 'Promemoria per rispondere',
      },
      hint: {
        en: 'Two days ahead, if you have not answered an event of your group',
        de: 'Zwei Tage vorher, wenn Ihre Antwort zu einem Anlass Ihrer Gruppe fehlt',
        fr: 'Deux jours avant, si vous n’avez pas répondu à un événement de votre groupe',
        it: 'Due giorni prima, se non ha risposto a un evento del suo gruppo',
      },
    },
    dateReminders: {
      label: {
        en: 'Reminders of your dates',
        de: 'Erinnerung an Ihre Termine',
        fr: 'Rappels de vos rendez-vous',
        it: 'Promemoria degli appuntamenti',
      },
      hint: {
        en: 'At 18:00 the evening before you attend or help',
        de: 'Um 18 Uhr am Vorabend, wenn Sie dabei sind oder helfen',
        fr: 'À 18 h la veille, si vous participez ou aidez',
        it: 'Alle 18 della sera prima, se partecipa o aiuta',
      },
    },
    help: {
      label: {
        en: 'Requests for help',
        de: 'Bitten um Hilfe',
        fr: 'Demandes d’aide',
        it: 'Richieste di aiuto',
      },
      hint: {
        en: 'From your municipality, never at night',
        de: 'Aus Ihrer Gemeinde, nie in der Nacht',
        fr: 'De votre commune, jamais la nuit',
        it: 'Dal suo comune, mai di notte',
      },
    },
    waste: {
      label: {
        en: 'Waste days',
        de: 'Abfuhrdaten',
        fr: 'Jours de collecte',
        it: 'Giorni di raccolta',
      },
      hint: {
        en: 'At 18:00 the evening before a collection',
        de: 'Um 18 Uhr am Vorabend einer Abfuhr',
        fr: 'À 18 h la veille d’une collecte',
        it: 'Alle 18 della sera prima di una raccolta',
      },
    },
    chat: {
      label: { en: 'Chat', de: 'Chat', fr: 'Conversations', it: 'Chat' },
      hint: {
        en: 'Someone writes to you',
        de: 'Jemand schreibt Ihnen',
        fr: 'Quelqu’un vous écrit',
        it: 'Qualcuno le scrive',
      },
    },
    groups: {
      label: { en: 'Groups', de: 'Gruppen', fr: 'Groupes', it: 'Gruppi' },
      hint: {
        en: 'Posts and requests in your groups',
        de: 'Beiträge und Anfragen in Ihren Gruppen',
        fr: 'Publications et demandes dans vos groupes',
        it: 'Post e richieste nei suoi gruppi',
      },
    },
    events: {
      label: { en: 'Events', de: 'Anlässe', fr: 'Événements', it: 'Eventi' },
      hint: {
        en: 'A place comes free, or plans change',
        de: 'Ein Platz wird frei oder etwas ändert sich',
        fr: 'Une place se libère ou le programme change',
        it: 'Si libera un posto o cambia il programma',
      },
    },
    feed: {
      label: { en: 'Comments', de: 'Kommentare', fr: 'Commentaires', it: 'Commenti' },
      hint: {
        en: 'Someone comments on your post, or after your comment',
        de: 'Jemand kommentiert Ihren Beitrag oder schreibt nach Ihrem Kommentar',
        fr: 'Quelqu’un commente votre publication ou écrit après votre commentaire',
        it: 'Qualcuno commenta un suo post o scrive dopo un suo commento',
      },
    },
    official: {
      label: {
        en: 'Official notices',
        de: 'Amtliche Mitteilungen',
        fr: 'Avis officiels',
        it: 'Avvisi ufficiali',
      },
      hint: {
        en: 'From your municipality, never at night. Its alerts always reach you.',
        de: 'Von Ihrer Gemeinde, nie in der Nacht. Warnungen erhalten Sie immer.',
        fr: 'De votre commune, jamais la nuit. Ses alertes vous parviennent toujours.',
        it: 'Dal suo comune, mai di notte. Le allerte le arrivano sempre.',
      },
    },
    localPosts: {
      label: {
        en: 'New posts',
        de: 'Neue Beiträge',
        fr: 'Nouvelles publications',
        it: 'Nuovi post',
      },
      hint: {
        en: 'Someone posts in your municipality',
        de: 'Jemand schreibt in Ihrer Gemeinde',
        fr: 'Quelqu’un publie dans votre commune',
        it: 'Qualcuno pubblica nel suo comune',
      },
    },
  },
} as const satisfies Texts;
