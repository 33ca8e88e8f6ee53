import type { Texts } from '../../language';

export const inbox = {
  title: {
    en: 'Inbox',
    de: 'Posteingang',
    fr: 'Boîte de réception',
    it: 'Posta in arrivo',
  },
  show: {
    en: 'Show inbox',
    de: 'Posteingang anzeigen',
    fr: 'Afficher la boîte de réception',
    it: 'Mostra la posta in arrivo',
  },
  state: { en: 'State', de: 'Stand', fr: 'État', it: 'Stato' },
  states: {
    open: { en: 'Open', de: 'Offen', fr: 'Ouvert', it: 'Aperto' },
    inHand: { en: 'In hand', de: 'In Arbeit', fr: 'En cours', it: 'In corso' },
    done: { en: 'Done', de: 'Erledigt', fr: 'Réglé', it: 'Risolto' },
  },
  topics: {
    message: { en: 'Message', de: 'Nachricht', fr: 'Message', it: 'Messaggio' },
    item: { en: 'Enquiry', de: 'Anfrage', fr: 'Demande', it: 'Richiesta' },
    damage: {
      en: 'Damage report',
      de: 'Schadenmeldung',
      fr: 'Dégât signalé',
      it: 'Segnalazione di un danno',
    },
  },
  received: {
    en: 'It has arrived. You will be told when someone answers.',
    de: 'Ihr Anliegen ist angekommen. Sie erfahren es, sobald jemand antwortet.',
    fr: 'Votre demande est arrivée. Vous recevrez un avis dès que quelqu’un répond.',
    it: 'La richiesta è arrivata. Riceverà un avviso appena qualcuno risponde.',
  },
  unhandled: {
    en: 'Nobody has taken this on yet.',
    de: 'Noch niemand kümmert sich darum.',
    fr: 'Personne ne s’en occupe encore.',
    it: 'Nessuno se ne occupa ancora.',
  },
  handling: {
    inHand: {
      en: '{{name}} is looking after it.',
      de: '{{name}} kümmert sich darum.',
      fr: '{{name}} s’en occupe.',
      it: 'Se ne occupa {{name}}.',
    },
    done: {
      en: '{{name}} has seen to it.',
      de: '{{name}} hat sich darum gekümmert.',
      fr: '{{name}} a réglé la question.',
      it: '{{name}} ha risolto la questione.',
    },
  },
  empty: {
    open: {
      en: 'Nothing is waiting',
      de: 'Nichts ist offen',
      fr: 'Rien n’est en attente',
      it: 'Niente in attesa',
    },
    inHand: {
      en: 'Nothing is in hand',
      de: 'Nichts ist in Arbeit',
      fr: 'Rien n’est en cours',
      it: 'Niente in corso',
    },
    done: {
      en: 'Nothing is done yet',
      de: 'Noch nichts erledigt',
      fr: 'Rien n’est encore réglé',
      it: 'Ancora niente di risolto',
    },
  },
  emptyHint: {
    en: 'What people write to the group arrives here, for all its editors.',
    de: 'Was man der Gruppe schreibt, kommt hier an, für die ganze Redaktion.',
    fr: 'Ce que l’on écrit au groupe arrive ici, pour toute la rédaction.',
    it: 'Ciò che viene scritto al gruppo arriva qui, per tutta la redazione.',
  },
  damage: {
    title: {
      en: 'Report damage',
      de: 'Schaden melden',
      fr: 'Signaler un dégât',
      it: 'Segnala un danno',
    },
    what: {
      en: 'What is damaged?',
      de: 'Was ist beschädigt?',
      fr: 'Qu’est-ce qui est endommagé ?',
      it: 'Che cosa è danneggiato?',
    },
    whatHint: {
      en: 'For example a street lamp, a pothole or a bench.',
      de: 'Zum Beispiel eine Strassenlampe, ein Schlagloch oder eine Sitzbank.',
      fr: 'Par exemple un lampadaire, un nid-de-poule ou un banc.',
      it: 'Per esempio un lampione, una buca o una panchina.',
    },
    where: {
      en: 'Where is it?',
      de: 'Wo ist es?',
      fr: 'Où est-ce ?',
      it: 'Dove si trova?',
    },
    whereHint: {
      en: 'Street and number, or what stands nearby.',
      de: 'Strasse und Nummer, oder was in der Nähe steht.',
      fr: 'Rue et numéro, ou ce qui se trouve à côté.',
      it: 'Via e numero, o che cosa c’è vicino.',
    },
    photoHint: {
      en: 'A photo helps, but is not needed.',
      de: 'Ein Foto hilft, ist aber nicht nötig.',
      fr: 'Une photo aide, mais n’est pas nécessaire.',
      it: 'Una foto aiuta, ma non è necessaria.',
    },
    readers: {
      en: 'Only those who write for {{name}} see your report and your name.',
      de: 'Nur wer für {{name}} schreibt, sieht Ihre Meldung und Ihren Namen.',
      fr: 'Seules les personnes qui écrivent pour {{name}} voient votre signalement et votre nom.',
      it: 'Solo chi scrive per {{name}} vede la sua segnalazione e il suo nome.',
    },
    urgent: {
      en: 'If anyone is in danger, call 112.',
      de: 'Ist jemand in Gefahr, rufen Sie 112 an.',
      fr: 'Si quelqu’un est en danger, appelez le 112.',
      it: 'Se qualcuno è in pericolo, chiami il 112.',
    },
    send: {
      en: 'Send report',
      de: 'Meldung senden',
      fr: 'Envoyer le signalement',
      it: 'Invia la segnalazione',
    },
  },
} as const satisfies Texts;
