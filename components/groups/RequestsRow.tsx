import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { requestsLink } from '@/domain/groups/group';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { membersSource } from '@/lib/api/groups';

export function RequestsRow({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const requests = useLiveList(membersSource({ groupId, state: 'requested' }));
  return (
    <MenuRow
      icon="person-add-outline"
      tone="warm"
      label={t('groupAdmin.requested.title')}
      badge={requests.rows.length}
      onPress={() => router.navigate(requestsLink(groupId))}
    />
  );
}
