/** One commit may change a year of dates. Each person hears of it once. */
import { isGroupAudience } from '@/domain/accounts/audiences';
import { everyoneConcerned } from '@/domain/events/event';
import { byStart, seriesKey, type EventPost } from '@/domain/events/eventPost';
import type { Notice } from '@/domain/notifications/notification';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { whenOf } from './when';

interface Change {
  post: EventPost;
  notice: Notice;
}

/** Tells those people, unless they hear the same of another date of the series. */
export function notifyOnce(
  tx: Transaction,
  post: EventPost,
  notice: Notice,
  userIds: string[],
): void {
  const subject = `${seriesKey(post)}/${notice.headline.en}/${notice.detail}`;
  announce(tx, notice, { userIds: userIds.filter((id) => tx.isFirst(`${subject}/${id}`)) });
}

/** Tells everyone in whose agenda the event stands, and says when it is. */
export function notifyOfChange(tx: Transaction, post: EventPost, notice: Notice): void {
  const subject = `${post.origin?.calendarId ?? seriesKey(post)}/${notice.headline.en}`;
  tx.gather(subject, { post, notice }, (changes) => notifyOfAll(tx, changes));
}

/** Those who signed up hear of their own first date, and a group's other members of its first. */
function notifyOfAll(tx: Transaction, changes: Change[]): void {
  const toldGroups = new Set<string>();
  for (const { post, notice } of changes.sort((one, other) => byStart(one.post, other.post))) {
    const dated = { ...notice, when: whenOf(post.event, changes.length) };
    notifyOnce(tx, post, dated, everyoneConcerned(post.event));
    const audiences = post.audiences.filter((key) => isGroupAudience(key) && !toldGroups.has(key));
    audiences.forEach((key) => toldGroups.add(key));
    if (audiences.length > 0)
      announce(tx, dated, { audiences, exceptIds: signedUpForSeries(post, changes) });
  }
}

function signedUpForSeries(date: EventPost, changes: Change[]): string[] {
  const kin = changes.filter(({ post }) => seriesKey(post) === seriesKey(date));
  return [...new Set(kin.flatMap(({ post }) => everyoneConcerned(post.event)))];
}
