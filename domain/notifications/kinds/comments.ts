import { noticeKind } from '../noticeKind';

export const commentNotices = {
  commentOnOwnPost: noticeKind<{ name: string }>({
    headline: ({ name }, { t }) => t('notices.comments.ownPost', { name }),
  }),
  commentByOrganiser: noticeKind<{ name: string }>({
    headline: ({ name }, { t }) => t('notices.comments.fromOrganiser', { name }),
  }),
  commentAfterOwn: noticeKind<{ name: string }>({
    headline: ({ name }, { t }) => t('notices.comments.reply', { name }),
  }),
};
