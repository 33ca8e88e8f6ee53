/** One commit may change a year of dates. Each person hears of it once. */
import { isGroupAudience } from '@/domain/audiences';
import { everyoneConcerned } from '@/domain/events/event';
import { byStart, type EventPost } from '@/domain/events/eventPost';
import type { Notice } from '@/domain/notifications/notification';
import { kinOf } from '@/domain/series/kin';

import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { whenOf } from './when';

interface Change {
  post: EventPost;
  notice: Notice;
}

/** Tells those people, unless they hear the same of another date of its kin. */
export function tellOnce(
  tx: Transaction,
  post: EventPost,
  notice: Notice,
  userIds: string[],
): void {
  const subject = `${kinOf(post)}/${notice.headline.en}/${notice.detail}`;
  announce(tx, notice, { userIds: userIds.filter((id) => tx.isFirst(`${subject}/${id}`)) });
}

/** Tells everyone in whose agenda the event stands, and says when it is. */
export function tellOfChange(tx: Transaction, post: EventPost, notice: Notice): void {
  const subject = `${post.origin?.calendarId ?? kinOf(post)}/${notice.headline.en}`;
  tx.gather(subject, { post, notice }, (changes) => tellOfAll(tx, changes));
}

/** Those who signed up hear of their own first date, and a group's other members of its first. */
function tellOfAll(tx: Transaction, changes: Change[]): void {
  const toldGroups = new Set<string>();
  for (const { post, notice } of changes.sort((one, other) => byStart(one.post, other.post))) {
    const dated = { ...notice, when: whenOf(post.event, changes.length) };
    tellOnce(tx, post, dated, everyoneConcerned(post.event));
    const audiences = post.audiences.filter((key) => isGroupAudience(key) && !toldGroups.has(key));
    audiences.forEach((key) => toldGroups.add(key));
    if (audiences.length > 0)
      announce(tx, dated, { audiences, exceptIds: signedUpForKin(post, changes) });
  }
}

function signedUpForKin(date: EventPost, changes: Change[]): string[] {
  const kin = changes.filter(({ post }) => kinOf(post) === kinOf(date));
  return [...new Set(kin.flatMap(({ post }) => everyoneConcerned(post.event)))];
}
