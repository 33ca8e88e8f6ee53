import { noticeKind } from '../noticeKind';

export const chatNotices = {
  chatMessage: noticeKind<{ sender: string }>({ headline: ({ sender }) => sender }),
  chatPhoto: noticeKind<{ sender: string }>({
    headline: ({ sender }, { t }) => t('notices.chat.photo', { sender }),
  }),
};
