import type { TargetType } from '../../moderation/report';
import { fixedNotice, noticeKind } from '../noticeKind';

export const moderationNotices = {
  caseOpened: fixedNotice('notices.moderation.reported'),
  caseAddedTo: fixedNotice('notices.moderation.addedTo'),
  alertReported: fixedNotice('notices.moderation.alertReported'),
  hiddenByReports: fixedNotice('notices.moderation.hiddenByReports'),
  decisionObjected: fixedNotice('notices.moderation.objected'),
  reportReviewed: fixedNotice('notices.moderation.reviewed'),
  underReview: fixedNotice('notices.moderation.underReview'),
  decisionUpheld: fixedNotice('notices.moderation.upheld'),
  hiddenByModerator: noticeKind<{ targetType: TargetType }>({
    headline: ({ targetType }, { t }) => t(`notices.moderation.hidden.${targetType}`),
  }),
  restoredByModerator: noticeKind<{ targetType: TargetType }>({
    headline: ({ targetType }, { t }) => t(`decisions.restored.${targetType}`),
  }),
};
