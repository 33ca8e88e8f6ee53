import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Gone } from '@/components/lists/Gone';
import { ReportForm } from '@/components/moderation/ReportForm';
import { Screen } from '@/components/ui/Screen';
import { reportSubject } from '@/domain/moderation/calls';
import { goBack } from '@/lib/navigation';

export default function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: subject } = reportSubject.safeParse(useLocalSearchParams());
  if (subject) return <ReportForm subject={subject} />;
  return (
    <Screen title={t('reports.report')} onBack={goBack}>
      <Gone />
    </Screen>
  );
}
