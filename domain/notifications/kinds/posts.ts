import { noticeKind } from '../noticeKind';

export const postNotices = {
  groupPost: noticeKind<{ author: string }>({
    headline: ({ author }, { t }) => t('notices.posts.inGroup', { author }),
  }),
  officialPost: noticeKind<{ author: string }>({
    headline: ({ author }, { t }) => t('notices.posts.official', { author }),
  }),
  localPost: noticeKind<{ municipality: string }>({
    headline: ({ municipality }, { t }) => t('notices.posts.local', { municipality }),
  }),
};
