import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/constants/ui';
import type { Group } from '@/domain/groups/group';
import { invite } from '@/lib/invite';

export function useInviteAction({ name }: Group): MenuAction {
  const { t } = useTranslation();
  return {
    icon: 'share-outline',
    label: t('members.invite'),
    onPress: () => invite(t('members.invitation', { name })),
  };
}
