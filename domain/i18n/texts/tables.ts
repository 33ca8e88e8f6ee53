import type { Texts } from '../../language';

export const tables = {
  title: {
    en: 'Lists and attendance',
    de: 'Listen und Präsenz',
    fr: 'Listes et présences',
    it: 'Elenchi e presenze',
  },
  hint: {
    en: 'For Excel, or to print',
    de: 'Für Excel oder zum Drucken',
    fr: 'Pour Excel ou à imprimer',
    it: 'Per Excel o da stampare',
  },
  participants: { en: 'Participants', de: 'Teilnehmende', fr: 'Participants', it: 'Partecipanti' },
  helpers: {
    en: 'Helper plan',
    de: 'Einsatzplan',
    fr: 'Plan des bénévoles',
    it: 'Piano dei turni',
  },
  members: {
    en: 'Member list',
    de: 'Mitgliederliste',
    fr: 'Liste des membres',
    it: 'Elenco dei membri',
  },
  attendance: { en: 'Attendance', de: 'Präsenzliste', fr: 'Présences', it: 'Presenze' },
  csv: {
    en: 'File for Excel',
    de: 'Datei für Excel',
    fr: 'Fichier pour Excel',
    it: 'File per Excel',
  },
  html: { en: 'Print', de: 'Drucken', fr: 'Imprimer', it: 'Stampa' },
  open: { en: 'Open', de: 'Offen', fr: 'À pourvoir', it: 'Libero' },
  columns: {
    name: { en: 'Name', de: 'Name', fr: 'Nom', it: 'Nome' },
    lastName: { en: 'Last name', de: 'Nachname', fr: 'Nom', it: 'Cognome' },
    firstName: { en: 'First name', de: 'Vorname', fr: 'Prénom', it: 'Nome' },
    inCareOf: { en: 'In the care of', de: 'Gehört zu', fr: 'À la charge de', it: 'A carico di' },
    role: { en: 'Role', de: 'Rolle', fr: 'Rôle', it: 'Ruolo' },
    teams: { en: 'Teams', de: 'Teams', fr: 'Équipes', it: 'Squadre' },
    answer: { en: 'Answer', de: 'Antwort', fr: 'Réponse', it: 'Risposta' },
    extraGuests: {
      en: 'Further guests',
      de: 'Begleitpersonen',
      fr: 'Accompagnants',
      it: 'Accompagnatori',
    },
    reason: { en: 'Reason', de: 'Grund', fr: 'Motif', it: 'Motivo' },
    present: { en: 'Was there', de: 'Anwesend', fr: 'Présence', it: 'Presente' },
    shift: { en: 'Shift', de: 'Einsatz', fr: 'Tâche', it: 'Turno' },
    time: { en: 'Time', de: 'Zeit', fr: 'Horaire', it: 'Orario' },
  },
} as const satisfies Texts;
