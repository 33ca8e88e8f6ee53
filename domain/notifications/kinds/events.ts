import { dequal } from 'dequal';
import { isRescheduled } from '../../events/event';
import type { EventPost } from '../../events/eventPost';
import {
  isChange,
  recheckDates,
  timesOf,
  withOldValues,
  type DateNews,
  type Dates,
  type StillTrue,
} from '../dateNews';
import { datesText } from '../datesText';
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
  eventPlaceFree: eventNotice(
    (_, { t }) => t('notices.events.promoted'),
    (date, post, answer) => answer.state === 'accepted' && takesPlace(date, post, answer),
  ),
};
