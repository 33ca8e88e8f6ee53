import { momentText } from '../../i18n/dates';
import type { Translated } from '../../language';
import { noticeKind } from '../noticeKind';

const alertNotice = (text: 'raised' | 'updated' | 'allClear' | 'expiring') =>
  noticeKind<{ title: Translated }>({
    headline: ({ title }, { t, language }) =>
      t(`notices.alerts.${text}`, { title: title[language] }),
  });

export const alertNotices = {
  alertRaised: alertNotice('raised'),
  alertUpdated: alertNotice('updated'),
  allClear: alertNotice('allClear'),
  alertExpiring: noticeKind<{ title: Translated; endsAt: number }>({
    headline: alertNotice('expiring').headline,
    body: ({ endsAt }, translator) =>
      translator.t('notices.alerts.expiringHint', {
        moment: momentText(translator, endsAt, 'dayAndTime'),
      }),
  }),
};
