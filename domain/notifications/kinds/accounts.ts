import { fixedNotice, noticeKind } from '../noticeKind';

export const accountNotices = {
  newSignIn: noticeKind<{ device: string | null }>({
    headline: ({ device }, { t }) =>
      device ? t('notices.accounts.signInOn', { device }) : t('notices.accounts.signIn'),
    body: (_, { t }) => t('notices.accounts.notYou'),
  }),
  numberLost: noticeKind<object>({
    ...fixedNotice('account.number.lost'),
    body: (_, { t }) => t('account.number.lostHint'),
  }),
  calendarLinkEnded: noticeKind<object>({
    ...fixedNotice('notices.accounts.calendarEnded'),
    body: (_, { t }) => t('notices.accounts.calendarEndedHint'),
  }),
};
