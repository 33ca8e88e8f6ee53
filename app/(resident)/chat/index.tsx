import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadList } from '@/components/chat/ThreadList';
import { NothingOpen } from '@/components/navigation/NothingOpen';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { goBack } from '@/lib/navigation';

/** In a wide window `WideFrame` shows the list. */
export default function ThreadsScreen(): ReactElement {
  const { t } = useTranslation();
  if (!useIsWide()) return <ThreadList onBack={goBack} />;
  return <NothingOpen icon="chatbubbles-outline" title={t('desk.chooseChat')} />;
}
