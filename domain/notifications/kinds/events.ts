import { dotted } from '../../dotted';
import type { EventTimes } from '../../events/event';
import { timesText } from '../../i18n/dates';
import { fixedNotice, noticeKind } from '../noticeKind';

const datedNotice = (text: 'rescheduled' | 'relocated' | 'cancelled' | 'reinstated') =>
  noticeKind<{ title: string; times: EventTimes; dates: number }>({
    headline: (_, { t }) => t(`notices.events.${text}`),
    body: ({ title, times, dates }, translator, now) =>
      dotted(
        title,
        timesText(translator, times, now, 'longDay'),
        dates > 1 && translator.t('notices.events.inAll', { dates }),
      ),
  });

export const eventNotices = {
  eventPlaceFree: fixedNotice('notices.events.promoted'),
  eventRescheduled: datedNotice('rescheduled'),
  eventRelocated: datedNotice('relocated'),
  eventCancelled: datedNotice('cancelled'),
  eventDeleted: datedNotice('cancelled'),
  eventReinstated: datedNotice('reinstated'),
};
