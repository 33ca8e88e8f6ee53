import { fullName, type User } from '@/domain/accounts/user';
import type { MembershipChange } from '@/domain/groups/calls';
import { groupLink, requestsLink, type Group } from '@/domain/groups/group';
import { rolesThatMay } from '@/domain/groups/roles';
import type { Notice } from '@/domain/notifications/notification';
import { membersInRoles } from '../core/memberships';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';

const NEWS = {
  closed: {
    en: 'One of your groups was closed',
    de: 'Eine Ihrer Gruppen wurde aufgelöst',
    fr: 'Un de vos groupes a été fermé',
    it: 'Uno dei suoi gruppi è stato chiuso',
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
  approve: {
    en: 'Your request to join was approved',
    de: 'Ihre Beitrittsanfrage wurde angenommen',
    fr: 'Votre demande d’adhésion a été acceptée',
    it: 'La sua richiesta di adesione è stata accettata',
  },
  refuse: {
    en: 'Your request to join was declined',
    de: 'Ihre Beitrittsanfrage wurde abgelehnt',
    fr: 'Votre demande d’adhésion a été refusée',
    it: 'La sua richiesta di adesione è stata respinta',
  },
};

/** Admins hear of a request, the applicant of its answer, and a member of their new role. */
export async function notifyOfMembership(
  tx: Transaction,
  change: MembershipChange,
  group: Group,
  actor: User,
): Promise<void> {
  if (change.action === 'approve' || change.action === 'refuse') {
    notifyOfGroup(tx, group, change.action, [change.userId]);
  } else if (change.action === 'setRole' && change.role !== 'member') {
    if (change.userId !== actor.id) notifyOfGroup(tx, group, change.role, [change.userId]);
  } else if (change.action === 'join' && group.joinMode === 'request') {
    await notifyOfRequest(tx, group, actor);
  }
}

/** The group itself speaks, so it arrives even if the person has blocked whoever acted. */
export function notifyOfGroup(
  tx: Transaction,
  { id, name }: Pick<Group, 'id' | 'name'>,
  news: keyof typeof NEWS,
  userIds: string[],
): void {
  const link = news === 'closed' ? '/groups' : groupLink(id);
  const notice = { headline: NEWS[news], detail: name, link, actorId: null, postId: null };
  announce(tx, { ...notice, category: 'groups' }, { userIds });
}

async function notifyOfRequest(tx: Transaction, group: Group, applicant: User): Promise<void> {
  const name = fullName(applicant);
  const notice: Notice = {
    category: 'groups',
    headline: {
      en: `${name} would like to join`,
      de: `${name} möchte beitreten`,
      fr: `${name} souhaite adhérer`,
      it: `${name} desidera aderire`,
    },
    detail: group.name,
    link: requestsLink(group.id),
    actorId: applicant.id,
    postId: null,
  };
  const admins = await tx.query(membersInRoles(group.id, rolesThatMay('administer')));
  announce(tx, notice, { userIds: admins.map((admin) => admin.data().userId) });
}
