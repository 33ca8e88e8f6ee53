import type { Texts } from '../catalogue';

export const composer = {
  newPost: { en: 'New post', de: 'Neuer Beitrag', fr: 'Nouvelle publication', it: 'Nuovo post' },
  editPost: {
    en: 'Edit post',
    de: 'Beitrag bearbeiten',
    fr: 'Modifier la publication',
    it: 'Modifica il post',
  },
  section: { en: 'Where', de: 'Wo', fr: 'Où', it: 'Dove' },
  type: {
    en: 'Kind of post',
    de: 'Art des Beitrags',
    fr: 'Type de publication',
    it: 'Tipo di post',
  },
  title: { en: 'Title', de: 'Titel', fr: 'Titre', it: 'Titolo' },
  question: { en: 'Question', de: 'Frage', fr: 'Question', it: 'Domanda' },
  body: { en: 'Text', de: 'Text', fr: 'Texte', it: 'Testo' },
  visibility: { en: 'Who sees it', de: 'Wer sieht es', fr: 'Qui la voit', it: 'Chi lo vede' },
  visibilities: {
    groups: { en: 'My groups', de: 'Meine Gruppen', fr: 'Mes groupes', it: 'I miei gruppi' },
    groupInternal: {
      en: 'Members only',
      de: 'Nur Mitglieder',
      fr: 'Membres seulement',
      it: 'Solo membri',
    },
    municipality: {
      en: 'My municipality',
      de: 'Meine Gemeinde',
      fr: 'Ma commune',
      it: 'Il mio comune',
    },
    region: {
      en: 'Whole region',
      de: 'Ganze Region',
      fr: 'Toute la région',
      it: 'Tutta la regione',
    },
  },
  readers: {
    groups: {
      en: 'Only the members of the groups that you choose.',
      de: 'Nur die Mitglieder der Gruppen, die Sie wählen.',
      fr: 'Seulement les membres des groupes que vous choisissez.',
      it: 'Solo i membri dei gruppi che sceglie.',
    },
    groupInternal: {
      en: 'Only members of {{group}}.',
      de: 'Nur Mitglieder von {{group}}.',
      fr: 'Seulement les membres de {{group}}.',
      it: 'Solo i membri di {{group}}.',
    },
    membersToo: {
      en: 'Members of {{group}} see it wherever they live.',
      de: 'Mitglieder von {{group}} sehen es, wo immer sie wohnen.',
      fr: 'Les membres de {{group}} la voient où qu’ils habitent.',
      it: 'I membri di {{group}} lo vedono ovunque abitino.',
    },
    municipality: {
      en: 'Only people who live in {{municipality}}.',
      de: 'Nur wer in {{municipality}} wohnt.',
      fr: 'Seulement les personnes qui habitent {{municipality, atPlace}}.',
      it: 'Solo chi abita a {{municipality}}.',
    },
    region: {
      en: 'Everyone in {{region}} who follows {{municipality}}.',
      de: 'Alle in der Region {{region}}, die {{municipality}} eingeschaltet haben.',
      fr: 'Toutes les personnes de la région {{region}} qui suivent {{municipality}}.',
      it: 'Chiunque nella regione {{region}} segua {{municipality}}.',
    },
  },
  municipality: {
    en: 'Municipality it is about',
    de: 'Betrifft die Gemeinde',
    fr: 'Commune concernée',
    it: 'Comune interessato',
  },
  publish: { en: 'Publish', de: 'Veröffentlichen', fr: 'Publier', it: 'Pubblica' },
  save: { en: 'Save', de: 'Speichern', fr: 'Enregistrer', it: 'Salva' },
  checkFields: {
    en: 'Please check the marked fields.',
    de: 'Bitte prüfen Sie die markierten Felder.',
    fr: 'Vérifiez les champs signalés.',
    it: 'Controlli i campi segnalati.',
  },
  author: { en: 'Write as', de: 'Schreiben als', fr: 'Écrire en tant que', it: 'Scrivi come' },
  groups: { en: 'Which groups', de: 'Welche Gruppen', fr: 'Quels groupes', it: 'Quali gruppi' },
  onWebsite: {
    en: 'Also on our website',
    de: 'Auch auf unserer Website',
    fr: 'Aussi sur notre site web',
    it: 'Anche sul nostro sito',
  },
  onWebsiteHint: {
    en: 'Anyone on the internet can then read its title and text. Comments stay in Tilia.',
    de: 'Titel und Text sind dann für alle im Internet lesbar. Kommentare bleiben in Tilia.',
    fr: 'Tout le monde pourra lire son titre et son texte sur Internet. Les commentaires restent dans Tilia.',
    it: 'Titolo e testo saranno leggibili da chiunque in Internet. I commenti restano in Tilia.',
  },
} as const satisfies Texts;
