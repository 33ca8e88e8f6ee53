import type { Translated } from '../../language';
import { noticeKind } from '../noticeKind';

const alertNotice = (text: 'raised' | 'updated' | 'allClear') =>
  noticeKind<{ title: Translated }>({
    headline: ({ title }, { t, language }) =>
      t(`notices.alerts.${text}`, { title: title[language] }),
  });

export const alertNotices = {
  alertRaised: alertNotice('raised'),
  alertUpdated: alertNotice('updated'),
  allClear: alertNotice('allClear'),
};
