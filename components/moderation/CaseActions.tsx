import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { TargetPreview } from '@/domain/moderation/calls';
import type { Case, LogEntry } from '@/domain/moderation/case';
import { useAction } from '@/hooks/actions/useAction';
import type { LiveDocument } from '@/hooks/lists/useLiveDocument';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useNarrowedList } from '@/hooks/lists/useNarrowedList';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { caseLogSource, dismissCase, hideTarget } from '@/lib/api/moderation';
import { nameOf } from '@/lib/i18n/names';
import { showToast } from '@/lib/stores/toast';
import { StatementButton } from './StatementButton';
import { wordingFor } from './wording';

interface Props {
  of: Case;
  /** What the moderator sees of the target, which is all that a dismissal may restore. */
  preview: LiveDocument<TargetPreview>;
}

const isHiding = ({ step }: LogEntry): boolean => step === 'hidden';

/** Both verdicts on an open case, and on a decided one the verdict that reverses it. */
export function CaseActions({ of, preview }: Props): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const wording = wordingFor(of);
  const wasHidden = of.hiddenBy === 'moderator';
  const hidings = useNarrowedList(useLiveList(caseLogSource(of.id)), isHiding, 1);
  const contested = wasHidden ? hidings.rows[0] : undefined;
  const dismissalLabel = {
    reports: t('moderation.dismiss'),
    moderator: t(`moderation.${wording}.restore`),
    wordList: t('moderation.release'),
    edit: t('moderation.release'),
  }[of.hiddenBy ?? 'reports'];
  const liftQuestion = {
    title: t('moderation.liftQuestion'),
    message: t('moderation.liftMeaning', { name: nameOf(of) }),
    confirmLabel: dismissalLabel,
  };

  function finish(): void {
    showToast(t('moderation.decided'), 'success');
    closeScreen();
  }
  const dismissal = useAction(
    () => dismissCase(of, preview.data?.version).then(finish),
    wasHidden && wording === 'person' ? liftQuestion : undefined,
  );

  async function dismiss(): Promise<void> {
    // The author may have edited the text since it was shown.
    if (!(await dismissal.run())) preview.refresh();
  }

  return (
    <>
      {of.state !== 'hidden' && (
        <StatementButton
          key={contested?.id}
          variant="danger"
          label={t(`moderation.${wording}.${wasHidden ? 'keep' : 'hide'}`)}
          field={{ label: t('moderation.reason'), hint: t(`moderation.${wording}.hint`) }}
          initialText={contested?.text}
          onSend={(reason) => hideTarget(of, reason).then(finish)}
        />
      )}
      {of.state !== 'dismissed' && (
        <Button
          variant="secondary"
          label={dismissalLabel}
          disabled={wording === 'content' && of.hiddenBy !== null && !preview.known}
          busy={dismissal.busy}
          onPress={dismiss}
        />
      )}
    </>
  );
}
