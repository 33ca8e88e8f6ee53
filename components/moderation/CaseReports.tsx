import { dequal } from 'dequal';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRows } from '@/components/lists/LiveRows';
import { Button } from '@/components/ui/Button';
import { caseLink, hidingLink, type Case } from '@/domain/moderation/case';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { caseOfMessageSource, reportsSource } from '@/lib/api/moderation';
import { FiledReport } from './FiledReport';

interface Props {
  of: Case;
  header: ReactElement;
}

/** The reports, each under the content as it was when that report was made. */
export function CaseReports({ of, header }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <LiveRows
      list={useLiveList(reportsSource(of.id))}
      header={header}
      renderRow={(report, previous) => (
        <FiledReport report={report} showsEvidence={!dequal(report.evidence, previous?.evidence)}>
          {report.evidence.messageId && <HideMessageButton messageId={report.evidence.messageId} />}
        </FiledReport>
      )}
      empty={{ icon: 'flag-outline', title: t('moderation.noReports') }}
    />
  );
}

/** A hidden message has a case of its own, where it can be restored. */
function HideMessageButton({ messageId }: { messageId: string }): ReactElement {
  const { t } = useTranslation();
  const [itsCase] = useLiveList(caseOfMessageSource(useAccount().user, messageId)).rows;
  const hide = (): void =>
    router.navigate(hidingLink({ targetType: 'message', targetId: messageId }));
  return itsCase?.hiddenBy ? (
    <Button
      compact
      variant="secondary"
      icon="eye-off-outline"
      label={t('moderation.standing.hidden')}
      onPress={() => router.navigate(caseLink(itsCase.id))}
    />
  ) : (
    <Button compact variant="danger" label={t('moderation.hideMessage')} onPress={hide} />
  );
}
