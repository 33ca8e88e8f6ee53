import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Look } from '@/constants/ui';
import type { LogEntry } from '@/domain/moderation/case';
import type { TargetType } from '@/domain/moderation/report';
import { nameOf } from '@/lib/i18n/names';
import { CaseEntry } from './CaseEntry';

const LOOKS: Record<LogEntry['step'], Look> = {
  hidden: { icon: 'eye-off-outline', tone: 'danger' },
  hiddenByReports: { icon: 'eye-off-outline', tone: 'warm' },
  dismissed: { icon: 'checkmark', tone: 'success' },
  objected: { icon: 'hand-left-outline', tone: 'info' },
  carriedOver: { icon: 'ban-outline', tone: 'danger' },
};

interface Props {
  entry: LogEntry;
  targetType: TargetType;
}

export const LogRow = memo(function LogRow({ entry, targetType }: Props): ReactElement {
  const { t } = useTranslation();
  const step = entry.step === 'hidden' && targetType === 'user' ? 'suspended' : entry.step;
  const name = nameOf(entry);
  const title = t(`moderation.steps.${step}`, { name });
  return <CaseEntry {...LOOKS[entry.step]} title={title} text={entry.text} at={entry.createdAt} />;
});
