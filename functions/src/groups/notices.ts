import { fullName, type User } from '@/domain/accounts/user';
import type { MembershipChange } from '@/domain/groups/calls';
import { groupLink, requestsLink, type Group } from '@/domain/groups/group';
import { roleMay, ROLES } from '@/domain/groups/roles';

import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { membersInRoles } from './collections';

const ADMIN_ROLES = ROLES.filter((role) => roleMay(role, 'administer'));

const ANSWERS = {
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

/** Admins hear of a request, and the applicant of its answer. */
export async function tellOfChange(
  tx: Transaction,
  change: MembershipChange,
  group: Group,
  actor: User,
): Promise<void> {
  const about = {
    category: 'groups',
    detail: group.name,
    actorId: actor.id,
    postId: null,
  } as const;

  if (change.action === 'approve' || change.action === 'refuse') {
    // The group answers, so it arrives even if the applicant has blocked this admin.
    const answer = { headline: ANSWERS[change.action], link: groupLink(group.id), actorId: null };
    announce(tx, { ...about, ...answer }, { userIds: [change.userId] });
  }

  if (change.action === 'join' && group.joinMode === 'request') {
    const name = fullName(actor);
    const headline = {
      en: `${name} would like to join`,
      de: `${name} möchte beitreten`,
      fr: `${name} souhaite adhérer`,
      it: `${name} desidera aderire`,
    };
    const admins = await tx.query(membersInRoles(group.id, ADMIN_ROLES));
    const userIds = admins.map((admin) => admin.data().userId);
    announce(tx, { ...about, headline, link: requestsLink(group.id) }, { userIds });
  }
}
