import { dequal } from 'dequal';
import { expectsEveryone, isRescheduled } from '../../events/event';
import type { EventPost } from '../../events/eventPost';
import { timesOfShift } from '../../events/shiftTimes';
import { isGoing } from '../../participants';
import {
  isChange,
  recheckDates,
  timesOf,
  withOldValues,
  type DateNews,
  type Dates,
  type StillTrue,
} from './dateNews';
import { datesText } from './datesText';
import type { NoticeKind } from '../noticeKind';

/** The date as it is now. Where a value has changed again since, a later notice tells of that. */
function updated(date: DateNews, { title, event }: EventPost): DateNews {
  const current = { ...date, title, times: timesOf(event), place: event.place };
  return withOldValues(current, {
    times: isRescheduled(date.times, event) ? current.times : (date.oldTimes ?? date.times),
    place: date.place === event.place ? (date.oldPlace ?? date.place) : current.place,
  });
}

const takesPlace: StillTrue = (date, post) => post && !post.event.cancelled && updated(date, post);

/** A date that has moved since gets a notice of its own. */
const isStillExpected: StillTrue = (date, post, { state, shifts }) => {
  if (!post || post.event.cancelled) return false;
  const shift = post.event.shifts.find(({ id }) => id === date.shiftId);
  const comes = date.shiftId
    ? shifts[date.shiftId]?.state === 'accepted'
    : state === 'accepted' || (!state && expectsEveryone(post.event));
  const times = shift ? timesOfShift(post.event, shift) : post.event;
  return comes && !isRescheduled(date.times, times) && date;
};

function whatChanged(dates: DateNews[]): 'rescheduled' | 'relocated' | 'moved' | 'changed' {
  if (dates.some(({ title }) => title !== dates[0]?.title)) return 'changed';
  if (dates.every(({ oldPlace }) => oldPlace === undefined)) return 'rescheduled';
  return dates.some(({ oldTimes }) => oldTimes) ? 'moved' : 'relocated';
}

/** A series counts once. */
const countEvents = ({ dates }: Dates): number =>
  new Set(dates.map(({ title }) => title)).size || 1;

const eventNotice = (
  headline: NoticeKind<Dates>['headline'],
  stillTrue: StillTrue,
): NoticeKind<Dates> => ({ headline, body: datesText, recheck: recheckDates(stillTrue) });

export const eventNotices = {
  eventAdded: eventNotice(
    ({ dates }, { t }) => t('notices.events.added', { count: dates[0]?.count ?? dates.length }),
    takesPlace,
  ),
  eventChanged: eventNotice(
    ({ dates }, { t }) => t(`notices.events.${whatChanged(dates)}`),
    (date, post, answer) => {
      const current = takesPlace(date, post, answer);
      return current && (dequal(current, date) || isChange(current)) && current;
    },
  ),
  eventCancelled: eventNotice(
    (params, { t }) => t('notices.events.cancelled', { count: countEvents(params) }),
    (date, post) => (!post || post.event.cancelled) && date,
  ),
  eventReinstated: eventNotice(
    (params, { t }) => t('notices.events.reinstated', { count: countEvents(params) }),
    takesPlace,
  ),
  eventHidden: eventNotice(
    (_, { t }) => t('notices.events.hidden'),
    (date, post) => (!post || post.status === 'hidden') && date,
  ),
  eventRestored: eventNotice(
    ({ dates }, { t }) =>
      t(`notices.events.${dates.some(isChange) ? 'restoredChanged' : 'restored'}`),
    takesPlace,
  ),
  dateTomorrow: eventNotice((_, { t }) => t('notices.events.reminder'), isStillExpected),
  answerMissing: eventNotice(
    (_, { t }) => t('notices.events.answerMissing'),
    (date, post, answer) => answer.state === null && takesPlace(date, post, answer),
  ),
  acceptedForYou: eventNotice(
    (_, { t }) => t('notices.events.acceptedForYou'),
    (date, post, answer) => isGoing(answer.state) && takesPlace(date, post, answer),
  ),
  declinedForYou: eventNotice(
    (_, { t }) => t('notices.events.declinedForYou'),
    (date, post, answer) => answer.state === 'declined' && takesPlace(date, post, answer),
  ),
  eventPlaceFree: eventNotice(
    (_, { t }) => t('notices.events.promoted'),
    (date, post, answer) => answer.state === 'accepted' && takesPlace(date, post, answer),
  ),
};
