import type { DocumentSnapshot, Query } from 'firebase/firestore';
import { sharesAudience } from '@/domain/accounts/audiences';
import type { Attendance } from '@/domain/events/attendance';
import { byStart, type EventPost } from '@/domain/events/eventPost';
import { overlaps } from '@/domain/time/days';
import type { PageObserver, Source } from '@/lib/sync/source';
import { eventsIn, eventsWithIds, type EventScope } from './eventQueries';
import { listenToAll } from './listeners';
import { postIn } from './posts';
import { asStored } from './sources';

/** Asks for the events that `answers` name and all for some audiences, and keeps those it `includes`. */
interface Selection {
  answers: Query;
  allFor: string[];
  includes: (post: EventPost) => boolean;
}

interface EventListDescription extends EventScope {
  /** It outlasts the period, so that yesterday's cache serves today. */
  name: string;
  selection?: Selection;
}

/** The events that touch a period, in the order of their starts. */
export function eventSource(list: EventListDescription): Source<EventPost> {
  const { name, audiences, period, pageSize, selection } = list;
  const keeps = (post: EventPost): boolean =>
    sharesAudience(audiences, post.audiences) &&
    overlaps(post.event, period) &&
    (!selection || selection.includes(post));

  function listen(after: EventPost | undefined, observer: PageObserver<EventPost>): () => void {
    const report = (snapshots: DocumentSnapshot[]): void => {
      const rows = snapshots
        .map(postIn<EventPost>)
        .filter((post) => keeps(post) && (!after || byStart(post, after) > 0))
        .sort(byStart);
      observer.onPage(rows.slice(0, pageSize), rows.length < pageSize);
    };
    if (!selection) return listenToAll(eventsIn(list, after), observer, report);

    let stopEvents: (() => void) | undefined;
    const stopAnswers = listenToAll([selection.answers], observer, (answers) => {
      const ids = answers.map((answer) => asStored<Attendance>(answer).postId);
      const queries = [
        ...eventsWithIds(
          ids,
          audiences.filter((key) => !selection.allFor.includes(key)),
        ),
        ...eventsIn({ ...list, audiences: selection.allFor }, after),
      ];
      // The new listeners start first, so that Firestore keeps the queries that stay the same.
      const stopEarlier = stopEvents;
      stopEvents = listenToAll(queries, observer, report);
      stopEarlier?.();
    });
    return () => {
      stopAnswers();
      stopEvents?.();
    };
  }

  const key = JSON.stringify([name, period, audiences]);
  return { key, cacheName: name, collection: 'posts', pageSize, compare: byStart, keeps, listen };
}
