import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Column';
import { dotted } from '@/domain/dotted';
import type { Report } from '@/domain/moderation/report';
import { CaseEntry } from './CaseEntry';
import { EvidenceCard } from './EvidenceCard';

interface Props extends PropsWithChildren {
  report: Report;
  showsEvidence: boolean;
}

/** One report. `children` go on the card of its evidence. */
export function FiledReport({ report, showsEvidence, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { evidence, state, topic, reason, isAddition, createdAt } = report;
  const title = dotted(
    topic && t(`reports.topics.${topic}`),
    isAddition && t('moderation.addition'),
  );
  const tone = state === 'open' ? 'warm' : 'neutral';
  return (
    <Column gap="md">
      {showsEvidence && (
        <EvidenceCard evidence={evidence} note={t('moderation.asReported')}>
          {children}
        </EvidenceCard>
      )}
      <CaseEntry icon="flag-outline" tone={tone} title={title} text={reason} at={createdAt} />
    </Column>
  );
}
