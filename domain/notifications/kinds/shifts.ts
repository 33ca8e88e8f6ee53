import { dotted } from '../../dotted';
import type { EventTimes } from '../../events/event';
import { timesText } from '../../i18n/dates';
import { noticeKind } from '../noticeKind';

const shiftNotice = (text: 'promoted' | 'moved' | 'removed' | 'withdrawn') =>
  noticeKind<{ title: string; times: EventTimes }>({
    headline: (_, { t }) => t(`notices.shifts.${text}`),
    body: ({ title, times }, translator, now) =>
      dotted(title, timesText(translator, times, now, 'longDay')),
  });

export const shiftNotices = {
  shiftPlaceFree: shiftNotice('promoted'),
  shiftMoved: shiftNotice('moved'),
  shiftRemoved: shiftNotice('removed'),
  helperWithdrew: shiftNotice('withdrawn'),
};
