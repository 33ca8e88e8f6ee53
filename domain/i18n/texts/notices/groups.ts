import type { Texts } from '../../../language';

export const groups = {
  closed: {
    en: 'One of your groups was closed',
    de: 'Eine Ihrer Gruppen wurde aufgelöst',
    fr: 'Un de vos groupes a été fermé',
    it: 'Uno dei suoi gruppi è stato chiuso',
  },
  removedFromTeam: {
    en: 'You were taken out of a team',
    de: 'Sie wurden aus einem Team entfernt',
    fr: 'Votre participation à une équipe a pris fin',
    it: 'La sua partecipazione a una squadra è terminata',
  },
  removed: {
    en: 'You were removed from a group',
    de: 'Sie wurden aus einer Gruppe entfernt',
    fr: 'Un groupe a mis fin à votre adhésion',
    it: 'Un gruppo ha posto fine alla sua adesione',
  },
  madeOwner: {
    en: 'A group has passed to you',
    de: 'Eine Gruppe wurde Ihnen übertragen',
    fr: 'Un groupe vous a été confié',
    it: 'Le è stato affidato un gruppo',
  },
  madeContact: {
    en: 'You are now a group’s contact person',
    de: 'Sie sind jetzt Kontaktperson einer Gruppe',
    fr: 'Vous êtes maintenant la personne de contact d’un groupe',
    it: 'Ora è la persona di contatto di un gruppo',
  },
  editor: {
    en: 'You are now an editor of a group',
    de: 'Sie sind jetzt in der Redaktion einer Gruppe',
    fr: 'Vous faites maintenant partie de la rédaction d’un groupe',
    it: 'Ora fa parte della redazione di un gruppo',
  },
  admin: {
    en: 'You are now an admin of a group',
    de: 'Sie sind jetzt Admin einer Gruppe',
    fr: 'Vous êtes maintenant admin d’un groupe',
    it: 'Ora è admin di un gruppo',
  },
  owner: {
    en: 'You are now an owner of a group',
    de: 'Sie sind jetzt in der Leitung einer Gruppe',
    fr: 'Vous êtes maintenant responsable d’un groupe',
    it: 'Ora è responsabile di un gruppo',
  },
  approved: {
    en: 'Your request to join was approved',
    de: 'Ihre Beitrittsanfrage wurde angenommen',
    fr: 'Votre demande d’adhésion a été acceptée',
    it: 'La sua richiesta di adesione è stata accettata',
  },
  refused: {
    en: 'Your request to join was declined',
    de: 'Ihre Beitrittsanfrage wurde abgelehnt',
    fr: 'Votre demande d’adhésion a été refusée',
    it: 'La sua richiesta di adesione è stata respinta',
  },
  requested: {
    en: '{{name}} would like to join',
    de: '{{name}} möchte beitreten',
    fr: '{{name}} souhaite adhérer',
    it: '{{name}} desidera aderire',
  },
} as const satisfies Texts;
