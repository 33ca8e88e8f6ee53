import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/constants/ui';
import type { Group } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { invite } from '@/lib/share';

/** Admins have the invitation. Other members tell where to find the group. */
export function useInviteAction({ id, name }: Group): MenuAction {
  const { t } = useTranslation();
  const isAdmin = mayInGroup(useAccount().user, id, 'administer');
  return {
    icon: isAdmin ? 'qr-code-outline' : 'share-outline',
    label: t('members.invite'),
    onPress: () =>
      isAdmin ? router.navigate(`/group/${id}/invite`) : invite(t('members.invitation', { name })),
  };
}
