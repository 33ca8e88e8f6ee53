import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/constants/ui';
import type { ReportSubject } from '@/domain/moderation/calls';
import { openReport } from '@/lib/navigation';

/** The row of a menu that reports a post, a comment, a person or a message. */
export function useReportAction(subject: ReportSubject): MenuAction {
  const { t } = useTranslation();
  return {
    icon: 'flag-outline',
    tone: 'warm',
    label: t('reports.report'),
    onPress: () => openReport(subject),
  };
}
