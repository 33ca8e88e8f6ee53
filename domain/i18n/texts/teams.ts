import type { Texts } from '../../language';

export const teams = {
  title: { en: 'Teams', de: 'Teams', fr: 'Équipes', it: 'Squadre' },
  team: { en: 'Team', de: 'Team', fr: 'Équipe', it: 'Squadra' },
  create: { en: 'New team', de: 'Neues Team', fr: 'Nouvelle équipe', it: 'Nuova squadra' },
  createHint: {
    en: 'Some of the members, with their own chat and posts',
    de: 'Ein Teil der Mitglieder, mit eigenem Chat und eigenen Beiträgen',
    fr: 'Une partie des membres, avec sa conversation et ses publications',
    it: 'Una parte dei membri, con chat e post propri',
  },
  name: {
    en: 'Name of the team',
    de: 'Name des Teams',
    fr: 'Nom de l’équipe',
    it: 'Nome della squadra',
  },
  yours: {
    en: 'You are in it',
    de: 'Sie sind dabei',
    fr: 'Vous en faites partie',
    it: 'Ne fa parte',
  },
  only: { en: 'Only {{name}}', de: 'Nur {{name}}', fr: 'Seulement {{name}}', it: 'Solo {{name}}' },
  chat: { en: 'Team chat', de: 'Teamchat', fr: 'Conversation d’équipe', it: 'Chat di squadra' },
  options: {
    en: 'Team options',
    de: 'Optionen zum Team',
    fr: 'Options de l’équipe',
    it: 'Opzioni della squadra',
  },
  assign: {
    en: 'Assign members',
    de: 'Mitglieder zuteilen',
    fr: 'Affecter des membres',
    it: 'Assegna i membri',
  },
  done: { en: 'Done', de: 'Fertig', fr: 'Terminé', it: 'Fatto' },
  rename: {
    en: 'Rename team',
    de: 'Team umbenennen',
    fr: 'Renommer l’équipe',
    it: 'Rinomina la squadra',
  },
  delete: {
    en: 'Delete team',
    de: 'Team löschen',
    fr: 'Supprimer l’équipe',
    it: 'Elimina la squadra',
  },
  deleteQuestion: {
    en: 'Delete {{name}}?',
    de: '{{name}} löschen?',
    fr: 'Supprimer {{name}} ?',
    it: 'Eliminare {{name}}?',
  },
  deleteWarning: {
    en: 'Its chat, posts and events are deleted too. Its members stay in the group.',
    de: 'Auch sein Chat, seine Beiträge und Anlässe werden gelöscht. Die Mitglieder bleiben in der Gruppe.',
    fr: 'Sa conversation, ses publications et ses événements seront aussi supprimés. Ses membres restent dans le groupe.',
    it: 'Saranno eliminati anche la chat, i post e gli eventi. I membri restano nel gruppo.',
  },
  empty: {
    en: 'Nobody is in this team yet',
    de: 'Noch niemand in diesem Team',
    fr: 'Personne dans cette équipe',
    it: 'Ancora nessuno in questa squadra',
  },
  emptyHint: {
    en: 'The group’s admins assign its members.',
    de: 'Die Admins der Gruppe teilen die Mitglieder zu.',
    fr: 'Les admins du groupe y affectent les membres.',
    it: 'Gli admin del gruppo assegnano i membri.',
  },
} as const satisfies Texts;
