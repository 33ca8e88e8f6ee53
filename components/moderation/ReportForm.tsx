import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Fact } from '@/components/ui/Fact';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import type { ReportSubject } from '@/domain/moderation/calls';
import { DETAILS_LIMIT, REPORT_TOPICS } from '@/domain/moderation/forms';
import { useField } from '@/hooks/forms/useField';
import { useReportForm } from '@/hooks/moderation/useReportForm';
import { goBack } from '@/lib/navigation';

export function ReportForm({ subject }: { subject: ReportSubject }): ReactElement {
  const { t } = useTranslation();
  const { control, submit, busy } = useReportForm(subject);
  const topic = useField(control, 'topic');

  return (
    <Screen
      title={t('reports.report')}
      onBack={goBack}
      footer={<Button label={t('reports.send')} busy={busy} onPress={submit} />}
    >
      <ScrollBody>
        <Text tone="quiet">{t('reports.intro')}</Text>
        <ChoiceChips
          label={t('reports.topic')}
          options={REPORT_TOPICS.map((value) => ({ value, label: t(`reports.topics.${value}`) }))}
          {...topic}
        />
        <FormText
          control={control}
          name="details"
          label={t('reports.details')}
          hint={t('reports.detailsHint')}
          limit={DETAILS_LIMIT}
          multiline
        />
        <Fact icon="call-outline" text={t('reports.emergency')} />
      </ScrollBody>
    </Screen>
  );
}
