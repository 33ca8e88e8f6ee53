import { momentText } from '../../i18n/dates';
import { fixedNotice, noticeKind } from '../noticeKind';

export const postNotices = {
  groupPost: noticeKind<{ author: string }>({
    headline: ({ author }, { t }) => t('notices.posts.inGroup', { author }),
  }),
  officialPost: noticeKind<{ author: string }>({
    headline: ({ author }, { t }) => t('notices.posts.official', { author }),
  }),
  dateChosen: noticeKind<{ startsAt: number }>({
    headline: ({ startsAt }, translator) =>
      translator.t('datePolls.chosen', { date: momentText(translator, startsAt, 'dayAndTime') }),
  }),
  helpRequest: noticeKind<{ author: string }>({
    headline: ({ author }, { t }) => t('notices.posts.helpRequest', { author }),
  }),
  postNotPublished: fixedNotice('notices.posts.notPublished'),
  stillOffered: fixedNotice('notices.posts.stillOffered'),
  stillWanted: fixedNotice('notices.posts.stillWanted'),
  loanDueBack: fixedNotice('notices.posts.loanDueBack'),
  loanToReturn: fixedNotice('notices.posts.loanToReturn'),
  watchedOffer: fixedNotice('watches.notice'),
  localPost: noticeKind<{ municipality: string }>({
    headline: ({ municipality }, { t }) => t('notices.posts.local', { municipality }),
  }),
};
