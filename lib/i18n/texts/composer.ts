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
  type: { en: 'What', de: 'Was', fr: 'Quoi', it: 'Cosa' },
  title: { en: 'Title', de: 'Titel', fr: 'Titre', it: 'Titolo' },
  question: { en: 'Question', de: 'Frage', fr: 'Question', it: 'Domanda' },
  body: { en: 'Text', de: 'Text', fr: 'Texte', it: 'Testo' },
  visibility: { en: 'Who sees it', de: 'Wer sieht es', fr: 'Qui la voit', it: 'Chi lo vede' },
  visibilities: {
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
    municipality: {
      en: 'Only people who live in {{municipality}}.',
      de: 'Nur wer in {{municipality}} wohnt.',
      fr: 'Seulement les personnes qui habitent à {{municipality}}.',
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
} as const satisfies Texts;
