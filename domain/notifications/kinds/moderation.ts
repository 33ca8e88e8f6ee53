import { dotted } from '../../dotted';
import type { Evidence, TargetType } from '../../moderation/report';
import { fixedNotice, noticeKind } from '../noticeKind';

export const moderationNotices = {
  caseOpened: fixedNotice('notices.moderation.reported'),
  caseAddedTo: fixedNotice('notices.moderation.addedTo'),
  alertReported: fixedNotice('notices.moderation.alertReported'),
  hiddenByReports: fixedNotice('notices.moderation.hiddenByReports'),
  decisionObjected: fixedNotice('notices.moderation.objected'),
  textHeld: fixedNotice('notices.moderation.textHeld'),
  reportReviewed: noticeKind<{ about?: Evidence['kind']; author?: string | null }>({
    headline: (_, { t }) => t('notices.moderation.reviewed'),
    body: ({ about, author }, { t }) => dotted(about && t(`moderation.kinds.${about}`), author),
  }),
  heldForReview: fixedNotice('decisions.held'),
  releasedByModerator: fixedNotice('decisions.released'),
  clearedByModerator: fixedNotice('decisions.cleared'),
  underReview: fixedNotice('notices.moderation.underReview'),
  decisionUpheld: fixedNotice('notices.moderation.upheld'),
  hiddenByModerator: noticeKind<{ targetType: TargetType }>({
    headline: ({ targetType }, { t }) => t(`notices.moderation.hidden.${targetType}`),
  }),
  restoredByModerator: noticeKind<{ targetType: TargetType }>({
    headline: ({ targetType }, { t }) => t(`decisions.restored.${targetType}`),
  }),
};
