import { isRescheduled } from '../../events/event';
import { timesOfShift } from '../../events/shiftTimes';
import { placesLeft, type Spot } from '../../participants';
import type { Shift } from '../../shifts/shift';
import { recheckDates, type Dates, type StillTrue } from './dateNews';
import { datesText } from './datesText';
import { noticeKind } from '../noticeKind';

const shiftNotice = (text: 'promoted' | 'moved' | 'removed' | 'withdrawn', stillTrue: StillTrue) =>
  noticeKind<Dates>({
    headline: (_, { t }) => t(`notices.shifts.${text}`),
    body: datesText,
    recheck: recheckDates(stillTrue),
  });

/** The shift at its present times, if it takes place. A move that another has overtaken is dropped. */
function whileShift(holds: (shift: Shift, readersSpot?: Spot) => boolean): StillTrue {
  return (date, post, answer) => {
    const shift = post?.event.shifts.find(({ id }) => id === date.shiftId);
    if (!post || post.event.cancelled || !shift || !holds(shift, answer.shifts[shift.id]))
      return false;
    const times = timesOfShift(post.event, shift);
    return !(date.oldTimes && isRescheduled(date.times, times)) && { ...date, times };
  };
}

export const shiftNotices = {
  shiftPlaceFree: shiftNotice(
    'promoted',
    whileShift((_, spot) => spot?.state === 'accepted'),
  ),
  shiftMoved: shiftNotice(
    'moved',
    whileShift((_, spot) => spot !== undefined),
  ),
  shiftRemoved: shiftNotice('removed', (date) => date),
  helperWithdrew: shiftNotice(
    'withdrawn',
    whileShift((shift) => placesLeft(shift) > 0),
  ),
};
