import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { UNLISTED_PHASES } from '@/domain/postBase/schedule';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { unlistedPostsSource } from '@/lib/api/schedule';

/** For a group's editors, once it has a scheduled or an ended post. */
export function UnlistedPostsRow({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { rows } = useLiveList(unlistedPostsSource(groupId, UNLISTED_PHASES, 1));
  if (rows.length === 0) return null;
  return (
    <MenuRow
      icon="time-outline"
      tone="warm"
      label={t('schedule.title')}
      onPress={() => router.navigate(`/group/${groupId}/scheduled`)}
    />
  );
}
