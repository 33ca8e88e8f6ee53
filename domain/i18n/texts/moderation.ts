import type { Texts } from '../../language';

export const moderation = {
  queue: { en: 'Moderation queue', de: 'Moderation', fr: 'Modération', it: 'Moderazione' },
  queueHint: {
    en: 'Review reports and objections',
    de: 'Meldungen und Einsprüche prüfen',
    fr: 'Examiner signalements et contestations',
    it: 'Esamina segnalazioni e contestazioni',
  },
  states: {
    open: { en: 'Open', de: 'Offen', fr: 'À examiner', it: 'Da esaminare' },
    hidden: { en: 'Action taken', de: 'Verstoss', fr: 'Infraction', it: 'Violazione' },
    dismissed: { en: 'Dismissed', de: 'Kein Verstoss', fr: 'En règle', it: 'In regola' },
  },
  empty: {
    open: {
      en: 'Nothing to review',
      de: 'Nichts zu prüfen',
      fr: 'Rien à examiner',
      it: 'Niente da esaminare',
    },
    hidden: {
      en: 'Nothing is hidden, and nobody is suspended',
      de: 'Nichts ist ausgeblendet, niemand ist gesperrt',
      fr: 'Rien n’est masqué, personne n’est suspendu',
      it: 'Niente è nascosto, nessuno è sospeso',
    },
    dismissed: {
      en: 'No dismissed reports',
      de: 'Keine abgewiesenen Meldungen',
      fr: 'Aucun signalement rejeté',
      it: 'Nessuna segnalazione respinta',
    },
  },
  emptyHint: {
    en: 'You are notified when someone reports something.',
    de: 'Sie werden benachrichtigt, wenn jemand etwas meldet.',
    fr: 'Une notification vous avertit de chaque nouveau cas.',
    it: 'Riceve una notifica quando qualcuno segnala qualcosa.',
  },
  kinds: {
    post: { en: 'Post', de: 'Beitrag', fr: 'Publication', it: 'Post' },
    comment: { en: 'Comment', de: 'Kommentar', fr: 'Commentaire', it: 'Commento' },
    profile: { en: 'Profile', de: 'Profil', fr: 'Profil', it: 'Profilo' },
    message: { en: 'Chat message', de: 'Chat-Nachricht', fr: 'Message', it: 'Messaggio' },
  },
  standing: {
    underReview: {
      en: 'Hidden until review',
      de: 'Bis zur Prüfung ausgeblendet',
      fr: 'Masqué jusqu’à l’examen',
      it: 'Nascosto fino alla verifica',
    },
    objected: { en: 'Objection', de: 'Einspruch', fr: 'Contestation', it: 'Contestazione' },
    hidden: { en: 'Hidden', de: 'Ausgeblendet', fr: 'Masqué', it: 'Nascosto' },
    suspended: { en: 'Suspended', de: 'Gesperrt', fr: 'Suspendu', it: 'Sospeso' },
  },
  count_one: {
    en: '{{count}} report',
    de: '{{count}} Meldung',
    fr: '{{count}} signalement',
    it: '{{count}} segnalazione',
  },
  count_other: {
    en: '{{count}} reports',
    de: '{{count}} Meldungen',
    fr: '{{count}} signalements',
    it: '{{count}} segnalazioni',
  },
  review: { en: 'Review', de: 'Prüfung', fr: 'Examen', it: 'Verifica' },
  views: {
    reports: { en: 'Reports', de: 'Meldungen', fr: 'Signalements', it: 'Segnalazioni' },
    history: { en: 'History', de: 'Verlauf', fr: 'Historique', it: 'Cronologia' },
  },
  asReported: {
    en: 'As it was reported',
    de: 'Stand bei der Meldung',
    fr: 'Au moment du signalement',
    it: 'Al momento della segnalazione',
  },
  addition: {
    en: 'Added to an earlier report',
    de: 'Nachtrag zu einer Meldung',
    fr: 'Ajout à un signalement',
    it: 'Aggiunta a una segnalazione',
  },
  noReports: {
    en: 'No reports',
    de: 'Keine Meldungen',
    fr: 'Aucun signalement',
    it: 'Nessuna segnalazione',
  },
  noHistory: {
    en: 'No decision yet',
    de: 'Noch kein Entscheid',
    fr: 'Pas encore de décision',
    it: 'Ancora nessuna decisione',
  },
  steps: {
    hidden: {
      en: 'Hidden by {{name}}',
      de: 'Ausgeblendet von {{name}}',
      fr: 'Masqué par {{name}}',
      it: 'Nascosto da {{name}}',
    },
    suspended: {
      en: 'Suspended by {{name}}',
      de: 'Gesperrt von {{name}}',
      fr: 'Suspendu par {{name}}',
      it: 'Sospeso da {{name}}',
    },
    dismissed: {
      en: 'Dismissed by {{name}}',
      de: 'Meldung abgewiesen von {{name}}',
      fr: 'Signalement rejeté par {{name}}',
      it: 'Segnalazione respinta da {{name}}',
    },
    objected: {
      en: 'Objection from {{name}}',
      de: 'Einspruch von {{name}}',
      fr: 'Contesté par {{name}}',
      it: 'Contestato da {{name}}',
    },
    hiddenByReports: {
      en: 'Hidden after three reports',
      de: 'Nach drei Meldungen ausgeblendet',
      fr: 'Masqué après trois signalements',
      it: 'Nascosto dopo tre segnalazioni',
    },
    carriedOver: {
      en: 'An earlier account with this number was suspended',
      de: 'Ein früheres Konto mit dieser Nummer war gesperrt',
      fr: 'Un ancien compte avec ce numéro était suspendu',
      it: 'Un account precedente con questo numero era sospeso',
    },
  },
  dismiss: {
    en: 'Dismiss',
    de: 'Meldung abweisen',
    fr: 'Rejeter le signalement',
    it: 'Respingi la segnalazione',
  },
  dismissalRestores: {
    en: 'If you dismiss the reports, the post is visible again at once.',
    de: 'Weisen Sie die Meldungen ab, ist der Beitrag sofort wieder sichtbar.',
    fr: 'Si vous rejetez les signalements, la publication redevient aussitôt visible.',
    it: 'Se respinge le segnalazioni, il post torna subito visibile.',
  },
  content: {
    hide: { en: 'Hide', de: 'Ausblenden', fr: 'Masquer', it: 'Nascondi' },
    keep: {
      en: 'Keep hidden',
      de: 'Ausgeblendet lassen',
      fr: 'Laisser masqué',
      it: 'Lascia nascosto',
    },
    restore: { en: 'Restore', de: 'Wieder einblenden', fr: 'Rétablir', it: 'Ripristina' },
    hint: {
      en: 'The author reads this, without your name.',
      de: 'Die betroffene Person liest das, ohne Ihren Namen.',
      fr: 'La personne concernée le lira, sans votre nom.',
      it: 'La persona interessata lo legge, senza il suo nome.',
    },
  },
  person: {
    hide: { en: 'Suspend', de: 'Sperren', fr: 'Suspendre', it: 'Sospendi' },
    keep: {
      en: 'Keep suspended',
      de: 'Gesperrt lassen',
      fr: 'Maintenir la suspension',
      it: 'Mantieni la sospensione',
    },
    restore: {
      en: 'Lift suspension',
      de: 'Sperre aufheben',
      fr: 'Lever la suspension',
      it: 'Revoca la sospensione',
    },
    hint: {
      en: 'The person reads this, without your name. They can no longer post, vote or chat.',
      de: 'Die Person liest das, ohne Ihren Namen. Sie kann nicht mehr schreiben, abstimmen oder chatten.',
      fr: 'La personne le lira, sans votre nom. Elle ne pourra plus publier, voter ni discuter.',
      it: 'La persona lo legge, senza il suo nome. Non potrà più pubblicare, votare o chattare.',
    },
  },
  reason: { en: 'Reason', de: 'Begründung', fr: 'Motif', it: 'Motivo' },
  decided: {
    en: 'Decision saved',
    de: 'Entscheid gespeichert',
    fr: 'Décision enregistrée',
    it: 'Decisione salvata',
  },
} as const satisfies Texts;
