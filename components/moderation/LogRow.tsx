import { dequal } from 'dequal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Column';
import type { Look } from '@/constants/ui';
import type { LogEntry } from '@/domain/moderation/case';
import type { Evidence, TargetType } from '@/domain/moderation/report';
import { nameOf } from '@/lib/i18n/names';
import { CaseEntry } from './CaseEntry';
import { EvidenceCard } from './EvidenceCard';

const LOOKS: Record<LogEntry['step'], Look> = {
  hidden: { icon: 'eye-off-outline', tone: 'danger' },
  hiddenByReports: { icon: 'eye-off-outline', tone: 'warm' },
  dismissed: { icon: 'checkmark', tone: 'success' },
  restored: { icon: 'eye-outline', tone: 'success' },
  released: { icon: 'eye-outline', tone: 'success' },
  held: { icon: 'hourglass-outline', tone: 'warm' },
  editedWhileHidden: { icon: 'create-outline', tone: 'warm' },
  objected: { icon: 'hand-left-outline', tone: 'info' },
  carriedOver: { icon: 'ban-outline', tone: 'danger' },
};

interface Props {
  entry: LogEntry;
  targetType: TargetType;
  /** What the screen shows already. */
  current?: Evidence | null;
}

function stepName({ step }: LogEntry, targetType: TargetType) {
  if (targetType !== 'user') return step;
  if (step === 'hidden') return 'suspended';
  return step === 'restored' ? 'lifted' : step;
}

export const LogRow = memo(function LogRow({ entry, targetType, current }: Props): ReactElement {
  const { t } = useTranslation();
  const step = stepName(entry, targetType);
  const { text, evidence } = entry;
  const name = nameOf(entry);
  const title = t(`moderation.steps.${step}`, { name });
  return (
    <Column gap="md">
      <CaseEntry {...LOOKS[entry.step]} title={title} text={text} at={entry.createdAt} />
      {evidence && !dequal(evidence, current) && (
        <EvidenceCard evidence={evidence} note={t('moderation.asThen')} />
      )}
    </Column>
  );
});
