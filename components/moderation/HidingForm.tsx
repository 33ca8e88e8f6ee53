import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { MODERATION_LIMITS } from '@/domain/moderation/calls';
import { statementForm } from '@/domain/moderation/forms';
import type { Target } from '@/domain/moderation/report';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { useTargetPreview } from '@/hooks/moderation/useTargetPreview';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { hideTarget } from '@/lib/api/moderation';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';
import { EvidenceCard } from './EvidenceCard';
import { wordingFor } from './wording';

/** A moderator hides something, or suspends someone, without a case in the queue. */
export function HidingForm({ target }: { target: Target }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { data: preview, ...loading } = useTargetPreview(target);
  const { control, submit, busy } = useServerForm(statementForm, { text: '' }, send);
  const guard = useLeaveGuard(useWatch({ control, name: 'text' }) !== '');
  const wording = wordingFor(target);
  const title = t(`moderation.${wording}.hide`);

  async function send({ text }: { text: string }): Promise<void> {
    await hideTarget(target, text);
    showToast(t('moderation.decided'), 'success');
    guard.lift();
    closeScreen();
  }

  if (!preview?.evidence) return <PendingScreen title={title} of={loading} />;
  const { evidence, mayDecide } = preview;
  return (
    <Screen
      title={title}
      subtitle={preview.authorName ?? undefined}
      onBack={goBack}
      footer={mayDecide && <Button variant="danger" label={title} busy={busy} onPress={submit} />}
    >
      <ScrollBody>
        {mayDecide ? (
          <FormText
            control={control}
            name="text"
            label={t('moderation.reason')}
            hint={t(`moderation.${wording}.hint`)}
            limit={MODERATION_LIMITS.text}
            multiline
          />
        ) : (
          <Banner tone="info" icon="shield-outline" title={t('moderation.notYours')} />
        )}
        <EvidenceCard evidence={evidence} note={preview.authorName} />
        {evidence.kind === 'message' && (
          <Fact icon="eye-outline" text={t('reports.messagesHint')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
