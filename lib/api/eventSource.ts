import type { DocumentSnapshot } from 'firebase/firestore';
import { sharesAudience } from '@/domain/accounts/audiences';
import { ownEventAnswers, type OwnAnswer } from '@/domain/events/answer';
import { byStart, type EventPost } from '@/domain/events/eventPost';
import { overlaps } from '@/domain/time/days';
import type { PageObserver, Source } from '@/lib/sync/source';
import { eventsIn, eventsWithIds, type EventScope } from './eventQueries';
import { listenToAll } from './listeners';
import { ownAnswersSource, postIn } from './posts';

/** A few more than a page, so that one hidden or declined event costs no second request. */
const SPARE = 1.25;

type Answers = Record<string, OwnAnswer>;

/** Narrows a list to some of one person's events. */
interface Selection {
  userId: string;
  /** The answers whose events are asked for by id. */
  asksFor: (answer: OwnAnswer) => boolean;
  /** Where the events are that need no answer to be listed. */
  scopes: Pick<EventScope, 'audiences' | 'filters'>[];
  includes: (post: EventPost, answers: Answers) => boolean;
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
    sharesAudience(audiences, post.audiences) && overlaps(post.event, period);

  function listen(after: EventPost | undefined, observer: PageObserver<EventPost>): () => void {
    const rowsIn = (snapshots: DocumentSnapshot[]): EventPost[] =>
      snapshots
        .map(postIn<EventPost>)
        .filter((post) => keeps(post) && (!after || byStart(post, after) > 0))
        .sort(byStart);
    const report = (rows: EventPost[]): void =>
      observer.onPage(rows.slice(0, pageSize), rows.length < pageSize);
    if (!selection) {
      return listenToAll(eventsIn(list, after), observer, (found) => report(rowsIn(found)));
    }

    const { userId, asksFor, scopes, includes } = selection;
    let stopEvents: (() => void) | undefined;

    /** Asks each query for `size` events, and for more if too few of those are left for a page. */
    function ask(answers: Answers, size: number): void {
      const answered = answeredEvents(list, answers, after).filter(({ event }) => asksFor(event));
      const queries = [
        ...eventsWithIds(answered.slice(0, size)),
        ...scopes.flatMap((scope) => eventsIn({ ...scope, period, pageSize: size }, after)),
      ];
      // The new listeners start first, so that Firestore keeps the queries that stay the same.
      const stopEarlier = stopEvents;
      stopEvents = listenToAll(queries, observer, (snapshots) => {
        const found = rowsIn(snapshots);
        const firstUnasked = answered[size];
        const rows = found
          .slice(0, size)
          .filter((post) => !firstUnasked || byStart(post, firstUnasked) < 0)
          .filter((post) => includes(post, answers));
        const mayBeMore = firstUnasked || found.length >= size;
        if (rows.length < pageSize && mayBeMore) ask(answers, 2 * size);
        else report(rows);
      });
      stopEarlier?.();
    }

    const stopAnswers = ownAnswersSource(userId).listen(undefined, {
      ...observer,
      onPage: ([own]) => ask(ownEventAnswers.of(own), Math.ceil(pageSize * SPARE)),
    });
    return () => {
      stopAnswers();
      stopEvents?.();
    };
  }

  const key = JSON.stringify([name, period, audiences]);
  return { key, cacheName: name, collection: 'posts', pageSize, compare: byStart, keeps, listen };
}

/** The answers alone say which of their events belong into the list, and in what order. */
function answeredEvents(
  { audiences, period }: EventScope,
  answers: Answers,
  after: EventPost | undefined,
): { id: string; audience: string; event: OwnAnswer }[] {
  return Object.entries(answers)
    .flatMap(([id, event]) => {
      const audience = event.audiences.find((key) => audiences.includes(key));
      return audience && overlaps(event, period) ? { id, audience, event } : [];
    })
    .filter((answered) => !after || byStart(answered, after) > 0)
    .sort(byStart);
}
