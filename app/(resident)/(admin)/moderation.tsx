import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueueList } from '@/components/moderation/QueueList';
import { NothingOpen } from '@/components/navigation/NothingOpen';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { goBack } from '@/lib/navigation';

/** In a wide window `WideFrame` shows the list. */
export default function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  if (!useIsWide()) return <QueueList onBack={goBack} />;
  return <NothingOpen icon="shield-checkmark-outline" title={t('desk.chooseCase')} />;
}
