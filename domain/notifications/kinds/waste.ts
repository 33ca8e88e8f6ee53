import { noticeKind } from '../noticeKind';

export const wasteNotices = {
  wasteCollection: noticeKind<{ day: number }>({
    headline: (_, { t }) => t('notices.waste.tomorrow'),
  }),
};
