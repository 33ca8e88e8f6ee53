import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/constants/ui';
import { shownTargetOf, type ReportSubject } from '@/domain/moderation/calls';
import { hidingLink, moderates } from '@/domain/moderation/case';
import { useAccount } from '@/hooks/account/useAccount';
import { openReport } from '@/lib/navigation';

/** A menu's rows for reporting a post, a comment, a person or a message, and a moderator's for hiding it. */
export function useReportActions(subject: ReportSubject): MenuAction[] {
  const { t } = useTranslation();
  const { user } = useAccount();
  const target = shownTargetOf(subject);
  const report: MenuAction = {
    icon: 'flag-outline',
    tone: 'warm',
    label: t('reports.report'),
    onPress: () => openReport(subject),
  };
  const hide: MenuAction = {
    icon: 'shield-outline',
    tone: 'danger',
    label: t(target.targetType === 'user' ? 'moderation.person.hide' : 'moderation.content.hide'),
    hint: t('moderation.asModerator'),
    onPress: () => router.navigate(hidingLink(target)),
  };
  return moderates(user) ? [report, hide] : [report];
}
