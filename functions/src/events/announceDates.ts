/** One commit may change a year of dates. Each person hears of it once. */
import { audiencesWhenShown, isMemberAudience } from '@/domain/accounts/audiences';
import { DAY } from '@/domain/durations';
import { seriesKey, type EventPost } from '@/domain/events/eventPost';
import { groupBy } from '@/domain/groupBy';
import type { DateNews } from '@/domain/notifications/kinds/dateNews';
import type { eventNotices } from '@/domain/notifications/kinds/events';
import type { shiftNotices } from '@/domain/notifications/kinds/shifts';
import type { Notice, NotificationCategory } from '@/domain/notifications/notification';
import { isUnlisted } from '@/domain/postBase/schedule';
import { announce } from '../notifications/announce';
import type { ChangeContext } from '../postBase/postArea';

const PUSHED_FOR = 7 * DAY;

export type DateKind = keyof typeof eventNotices | keyof typeof shiftNotices;

/** Each has a switch of its own. */
const REMINDERS: Partial<Record<DateKind, NotificationCategory>> = {
  answerMissing: 'answerReminders',
  dateTomorrow: 'dateReminders',
};

interface Change {
  post: EventPost;
  date: DateNews;
  userIds: string[];
}

/** Tells a group's members of all its dates, and the other people named of their own series. */
export function announceToAgendas(kind: DateKind, change: Change, context: ChangeContext): void {
  if (isUnlisted(change.post)) return;
  const { tx, actorId, now } = context;
  const audiences = audiencesWhenShown(change.post).filter(isMemberAudience);
  tx.gather(`${kind}/${audiences}`, change, (changes) => {
    announce(tx, noticeOf(kind, changes, now), { audiences, exceptIds: actorId ? [actorId] : [] });
    for (const series of groupBy(changes, ({ post }) => [seriesKey(post), post.audiences])) {
      const userIds = peopleIn(series).filter((id) => id !== actorId);
      announce(tx, noticeOf(kind, series, now), { userIds, exceptAudiences: audiences });
    }
  });
}

/** Tells each of the people named of just the dates for which they are named. */
export function announceToPeople(kind: DateKind, change: Change, context: ChangeContext): void {
  const { tx, now } = context;
  tx.gather(kind, change, (changes) => {
    const concerns = (id: string): boolean[] => changes.map(({ userIds }) => userIds.includes(id));
    for (const userIds of groupBy(peopleIn(changes), concerns)) {
      const theirs = changes.filter((one) => one.userIds.some((id) => userIds.includes(id)));
      announce(tx, noticeOf(kind, theirs, now), { userIds });
    }
  });
}

/** Its detail, link and post follow from the dates that are still true when it goes out. */
function noticeOf(kind: DateKind, changes: Change[], now: number): Notice {
  const dates = changes
    .map(({ date }) => date)
    .sort((one, other) => one.times.startsAt - other.times.startsAt);
  const lastEnd = Math.max(...dates.map(({ times }) => times.endsAt));
  return {
    kind,
    params: { dates },
    category: REMINDERS[kind] ?? 'events',
    detail: '',
    link: '/events',
    actorId: null,
    postId: null,
    pushUntil: Math.min(lastEnd, now + PUSHED_FOR),
  };
}

function peopleIn(changes: Change[]): string[] {
  return [...new Set(changes.flatMap(({ userIds }) => userIds))];
}
