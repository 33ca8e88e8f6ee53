import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { FiledReport } from '@/components/moderation/FiledReport';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { reportSource } from '@/lib/api/moderation';
import { goBack } from '@/lib/navigation';

/** A report as its reporter sees it, with what became of it. */
export default function OwnReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const { data: report, ...loading } = useLiveDocument(reportSource(reportId));
  const title = t('reports.yours');
  if (!report) return <PendingScreen title={title} of={loading} />;

  return (
    <Screen title={title} onBack={goBack}>
      <ScrollBody>
        <Banner
          tone="info"
          icon="shield-checkmark-outline"
          title={t(`reports.outcomes.${report.state}`)}
        />
        <FiledReport report={report} showsEvidence />
      </ScrollBody>
    </Screen>
  );
}
