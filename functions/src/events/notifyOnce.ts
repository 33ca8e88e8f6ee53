/** One commit may change a year of dates. Each person hears of it once. */
import { isGroupAudience } from '@/domain/accounts/audiences';
import { everyoneConcerned } from '@/domain/events/event';
import { byStart, seriesKey, type EventPost } from '@/domain/events/eventPost';
import type { eventNotices } from '@/domain/notifications/kinds/events';
import type { Notice } from '@/domain/notifications/notification';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { aboutPost } from '../postBase/notices';

export type News = Exclude<keyof typeof eventNotices, 'eventPlaceFree'>;

interface Change {
  post: EventPost;
  kind: News;
  actorId: string | null;
}

/** Tells those people, unless they hear the same of another date of the series. */
export function notifyOnce(
  tx: Transaction,
  post: EventPost,
  notice: Notice,
  userIds: string[],
): void {
  const subject = `${seriesKey(post)}/${notice.kind}/${notice.detail}`;
  announce(tx, notice, { userIds: userIds.filter((id) => tx.isFirst(`${subject}/${id}`)) });
}

/** Tells everyone in whose agenda the event stands, and says when it is. */
export function notifyOfChange(
  tx: Transaction,
  post: EventPost,
  kind: News,
  actorId: string | null,
): void {
  const subject = `${post.origin?.calendarId ?? seriesKey(post)}/${kind}`;
  tx.gather(subject, { post, kind, actorId }, (changes) => notifyOfAll(tx, changes));
}

/** Those who signed up hear of their own first date, and a group's other members of its first. */
function notifyOfAll(tx: Transaction, changes: Change[]): void {
  const toldGroups = new Set<string>();
  for (const { post, kind, actorId } of changes.sort((one, other) =>
    byStart(one.post, other.post),
  )) {
    const { startsAt, endsAt, allDay } = post.event;
    const dated: Notice = {
      ...aboutPost(post),
      ...(kind === 'eventDeleted' && { link: '/events', postId: null }),
      kind,
      params: { title: post.title, times: { startsAt, endsAt, allDay }, dates: changes.length },
      category: 'events',
      actorId: null,
    };
    notifyOnce(
      tx,
      post,
      dated,
      everyoneConcerned(post.event).filter((id) => id !== actorId),
    );
    const audiences = post.audiences.filter((key) => isGroupAudience(key) && !toldGroups.has(key));
    audiences.forEach((key) => toldGroups.add(key));
    if (audiences.length > 0)
      announce(tx, dated, {
        audiences,
        exceptIds: signedUpForSeries(post, changes).concat(actorId ?? []),
      });
  }
}

function signedUpForSeries(date: EventPost, changes: Change[]): string[] {
  const kin = changes.filter(({ post }) => seriesKey(post) === seriesKey(date));
  return [...new Set(kin.flatMap(({ post }) => everyoneConcerned(post.event)))];
}
