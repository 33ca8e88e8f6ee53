import { useTranslation } from 'react-i18next';
import type { IconName, MenuAction } from '@/constants/ui';
import type { Membership } from '@/domain/groups/membership';
import { mayAssign, roleIn, ROLES, type Role } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { changeMembership } from '@/lib/api/groups';
import { attempt, attemptIfSure } from '@/lib/failures';
import { nameOf } from '@/lib/i18n/names';
import { confirm } from '@/lib/stores/dialog';

const ROLE_ICONS: Record<Role, IconName> = {
  member: 'person-outline',
  editor: 'create-outline',
  admin: 'shield-checkmark-outline',
  owner: 'key-outline',
};

/** What the reader may do to a member, whose `enrolled` children would leave with them. */
export function useMemberActions(member: Membership, enrolled: string): MenuAction[] {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { groupId, userId } = member;
  const name = nameOf(member);
  const ownRole = roleIn(user, groupId);
  const isSelf = userId === user.id;
  if (!mayAssign(ownRole, member.role)) return [];

  /** Asks where the reader might not be able to take the change back. */
  async function isSureOf(role: Role): Promise<boolean> {
    if (!isSelf && role !== 'owner') return true;
    return confirm({
      title: isSelf ? t('members.stepDownQuestion') : t('members.ownerQuestion', { name }),
      message: t(isSelf ? 'members.stepDownWarning' : 'members.may.owner'),
      confirmLabel: t(`members.make.${role}`),
    });
  }

  async function assign(role: Role): Promise<void> {
    if (!(await isSureOf(role))) return;
    await attempt(() => changeMembership({ groupId, userId, action: 'setRole', role }));
  }

  const otherRoles = ROLES.filter((role) => role !== member.role && mayAssign(ownRole, role));
  const assignments = otherRoles.map((role) => ({
    icon: ROLE_ICONS[role],
    label: t(`members.make.${role}`),
    hint: t(`members.may.${role}`),
    onPress: () => assign(role),
  }));
  const warning = t('members.removeWarning');
  const family = t('groups.joining.familyLeaves', { names: enrolled });
  const question = {
    title: t('members.removeQuestion', { name }),
    message: enrolled ? `${warning} ${family}` : warning,
    confirmLabel: t('members.remove'),
    destructive: true,
  };
  const removal: MenuAction = {
    icon: 'person-remove-outline',
    tone: 'danger',
    label: t('members.remove'),
    onPress: () =>
      attemptIfSure(question, () => changeMembership({ groupId, userId, action: 'remove' })),
  };
  return isSelf ? assignments : [...assignments, removal];
}
