import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { Case } from '@/domain/moderation/case';
import { useAction } from '@/hooks/actions/useAction';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { caseLogSource, dismissCase, hideTarget } from '@/lib/api/moderation';
import { showToast } from '@/lib/stores/toast';
import { StatementButton } from './StatementButton';
import { wordingFor } from './wording';

/** Both verdicts on an open case, and on a decided one the verdict that reverses it. */
export function CaseActions({ of }: { of: Case }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const wording = wordingFor(of);
  const wasHidden = of.hiddenBy === 'moderator';
  const log = useLiveList(caseLogSource(of.id));
  const contested = wasHidden ? log.rows.find(({ step }) => step === 'hidden') : undefined;

  function finish(): void {
    showToast(t('moderation.decided'), 'success');
    closeScreen();
  }
  const dismissal = useAction(() => dismissCase(of).then(finish));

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
          label={t(wasHidden ? `moderation.${wording}.restore` : 'moderation.dismiss')}
          busy={dismissal.busy}
          onPress={dismissal.run}
        />
      )}
    </>
  );
}
