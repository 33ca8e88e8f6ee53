import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { queueSource } from '@/lib/api/moderation';

/** A moderator's way to the queue, with the number of cases that wait. */
export function QueueEntry(): ReactElement {
  const { t } = useTranslation();
  const waiting = useLiveList(queueSource(useAccount().user, 'open'));
  return (
    <MenuRow
      icon="shield-checkmark-outline"
      tone="info"
      label={t('moderation.queue')}
      hint={t('moderation.queueHint')}
      badge={waiting.rows.length}
      onPress={() => router.navigate('/moderation')}
    />
  );
}
