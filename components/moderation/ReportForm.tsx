import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { NoRows } from '@/components/lists/NoRows';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Fact } from '@/components/ui/Fact';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { MODERATION_LIMITS, shownTargetOf, type ReportSubject } from '@/domain/moderation/calls';
import { REPORT_TOPICS, type Target } from '@/domain/moderation/report';
import { useField } from '@/hooks/forms/useField';
import { useReportForm } from '@/hooks/moderation/useReportForm';
import { useTargetPreview } from '@/hooks/moderation/useTargetPreview';
import { goBack } from '@/lib/navigation';
import { EvidenceCard } from './EvidenceCard';
import { MessagePicker } from './MessagePicker';

export function ReportForm({ subject }: { subject: ReportSubject }): ReactElement {
  const { t } = useTranslation();
  const { control, submit, busy } = useReportForm(subject);
  const topic = useField(control, 'topic');
  const picked = useField(control, 'messageIds');
  const { targetId, threadId, messageId } = subject;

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
        {!!threadId && !messageId && (
          <MessagePicker threadId={threadId} senderId={targetId} {...picked} />
        )}
        {picked.value.length === 0 && <TargetCopy target={shownTargetOf(subject)} />}
        <FormText
          control={control}
          name="reason"
          label={t('reports.details')}
          hint={t('reports.detailsHint')}
          limit={MODERATION_LIMITS.text}
          multiline
        />
        <Fact icon="call-outline" text={t('reports.emergency')} />
      </ScrollBody>
    </Screen>
  );
}

/** The copy that a report on the target sends along. */
function TargetCopy({ target }: { target: Target }): ReactElement {
  const { t } = useTranslation();
  const { data, ...loading } = useTargetPreview(target);
  if (!data?.evidence) return <NoRows of={loading} skeleton="row" />;
  return (
    <Field label={t('reports.sentAlong')}>
      <EvidenceCard evidence={data.evidence} note={data.authorName} />
    </Field>
  );
}
