import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { membersSource } from '@/lib/api/groups';

/** Its badge counts the requests to join. */
export function AdminButton({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const requests = useLiveList(membersSource({ groupId, state: 'requested' }));
  return (
    <IconButton
      icon="settings-outline"
      label={t('groupAdmin.title')}
      badge={requests.rows.length}
      onPress={() => router.navigate(`/group/${groupId}/admin`)}
    />
  );
}
