import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Fact } from '@/components/ui/Fact';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import type { ReportSubject } from '@/domain/moderation/calls';
import { DETAILS_LIMIT, REPORT_TOPICS } from '@/domain/moderation/forms';
import { useReportForm } from '@/hooks/useReportForm';
import { problemText } from '@/lib/failures';

export function ReportForm({ subject }: { subject: ReportSubject }): ReactElement {
  const { t } = useTranslation();
  const { control, submit, busy } = useReportForm(subject);
  const { field, fieldState } = useController({ control, name: 'topic' });

  return (
    <ScrollBody>
      <Text tone="quiet">{t('reports.intro')}</Text>
      <ChoiceChips
        label={t('reports.topic')}
        options={REPORT_TOPICS.map((value) => ({ value, label: t(`reports.topics.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
        error={problemText(fieldState.error)}
      />
      <FormText
        control={control}
        name="details"
        label={t('reports.details')}
        hint={t('reports.detailsHint')}
        limit={DETAILS_LIMIT}
        multiline
      />
      <Button label={t('reports.send')} busy={busy} onPress={submit} />
      <Fact icon="call-outline" text={t('reports.emergency')} />
    </ScrollBody>
  );
}
