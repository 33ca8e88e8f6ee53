import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTab } from '@/components/posts/SectionTab';

export default function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionTab
      section="help"
      empty={{ icon: 'hand-left-outline', title: t('help.empty'), hint: t('help.emptyHint') }}
    />
  );
}
