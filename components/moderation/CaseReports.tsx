import { dequal } from 'dequal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRows } from '@/components/lists/LiveRows';
import { Column } from '@/components/ui/Column';
import { dotted } from '@/domain/dotted';
import type { Report } from '@/domain/moderation/report';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { reportsSource } from '@/lib/api/moderation';
import { readReason } from '@/lib/i18n/reportReason';
import { CaseEntry } from './CaseEntry';
import { EvidenceCard } from './EvidenceCard';

interface RowProps {
  report: Report;
  previous: Report | undefined;
}

const FiledReport = memo(function FiledReport({ report, previous }: RowProps): ReactElement {
  const { t } = useTranslation();
  const { evidence, state, reason, isAddition, createdAt } = report;
  const { topic, details } = readReason(reason, useAccount().user.language);
  const title = dotted(topic, isAddition && t('moderation.addition'));
  const tone = state === 'open' ? 'warm' : 'neutral';
  return (
    <Column gap="md">
      {!dequal(evidence, previous?.evidence) && <EvidenceCard evidence={evidence} />}
      <CaseEntry icon="flag-outline" tone={tone} title={title} text={details} at={createdAt} />
    </Column>
  );
});

interface Props {
  caseId: string;
  header: ReactElement;
}

/** The reports, each under the content as it was when that report was made. */
export function CaseReports({ caseId, header }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <LiveRows
      list={useLiveList(reportsSource(caseId))}
      header={header}
      renderRow={(report, previous) => <FiledReport report={report} previous={previous} />}
      empty={{ icon: 'flag-outline', title: t('moderation.noReports') }}
    />
  );
}
