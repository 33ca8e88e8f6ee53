import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTab } from '@/components/posts/SectionTab';
import { useSeenHelp } from '@/hooks/help/useNewHelp';
import { useReadOnSight } from '@/hooks/notifications/useReadOnSight';

export default function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  useReadOnSight({ only: 'help' });
  useSeenHelp();
  return (
    <SectionTab
      section="help"
      empty={{ icon: 'hand-left-outline', title: t('help.empty'), hint: t('help.emptyHint') }}
    />
  );
}
