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
import { DETAILS_LIMIT, REPORT_TOPICS, reportForm } from '@/domain/moderation/forms';
import { useServerForm } from '@/hooks/useServerForm';
import { sendReport } from '@/lib/api/moderation';
import { problemText } from '@/lib/failures';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';

export function ReportForm({ subject }: { subject: ReportSubject }): ReactElement {
  const { t } = useTranslation();
  const { control, submit, busy } = useServerForm(reportForm, { details: '' }, async (answer) => {
    const reason = `${t(`reports.topics.${answer.topic}`)}\n${answer.details}`;
    const { isRepeat } = await sendReport(subject, reason);
    showToast(t(isRepeat ? 'reports.repeated' : 'reports.sent'), 'success');
    goBack();
  });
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
