import { noticeKind } from '../noticeKind';

export const chatNotices = {
  chatMessage: noticeKind<{ sender: string }>({ headline: ({ sender }) => sender }),
  chatPhoto: noticeKind<{ sender: string }>({
    headline: ({ sender }, { t }) => t('notices.chat.photo', { sender }),
  }),
  enquiryDone: noticeKind<{ group: string }>({
    headline: ({ group }, { t }) => t('notices.chat.done', { group }),
  }),
};
