import { dequal } from 'dequal';
import type { EventDetails } from '@/domain/events/event';
import { isUnderHelp, type EventPost } from '@/domain/events/eventPost';
import { withPlacesFilled } from '@/domain/events/signUps';
import { posts } from '../core/collections';
import type { ChangeContext } from '../postBase/postArea';
import { storeSignUps, withSignUps, type SignUpsChange } from './attendance';
import { notifyAttendees, type EventState } from './notices';
import { watchOpenShifts } from './openShifts';
import { refreshSeriesCards } from './seriesCards';
import { notifyHelpers } from './shiftNotices';

/** Stores new details for an event that `tx` has read, with all that follows from them. */
export function changeEvent(post: EventPost, event: EventDetails, context: ChangeContext): void {
  storeEvent(post, event, context);
  followEventChange(post.event, { ...post, event }, context);
}

/** All that follows from a change to an event. It commits with the event. */
export function followEventChange(
  before: EventDetails,
  post: EventPost,
  context: ChangeContext,
): void {
  if (post.event.sequence !== before.sequence) refreshSeriesCards(context.tx, post);
  withSignUps(context.tx, post.id, (signUps) => {
    const { event } = applyChange(before, post, { before: signUps, after: signUps }, context);
    if (!dequal(event, post.event)) storeEvent(post, event, context);
  });
}

/** Stores new sign-ups for an event that `tx` has read, with all that follows from them. */
export function changeSignUps(
  post: EventPost,
  change: SignUpsChange,
  context: ChangeContext,
): EventState {
  const state = applyChange(post.event, post, change, context);
  // Even if no count has changed: it keeps an answer to an outdated event from committing.
  storeEvent(post, state.event, context);
  return state;
}

function storeEvent(post: EventPost, event: EventDetails, { tx, now }: ChangeContext): void {
  tx.update(posts().doc(post.id), { event, inHelp: isUnderHelp(event, post, now) });
}

function applyChange(
  eventBefore: EventDetails,
  changed: EventPost,
  change: SignUpsChange,
  context: ChangeContext,
): EventState {
  const { tx, now } = context;
  const { event, signUps } = withPlacesFilled(changed.event, change.after, now);
  const post = { ...changed, event };
  const news = { post, queues: signUps, before: { event: eventBefore, queues: change.before } };
  storeSignUps(tx, post, { ...change, after: signUps });
  notifyAttendees(news, context);
  notifyHelpers(news, context);
  watchOpenShifts(tx, eventBefore, post, now);
  return { event, queues: signUps };
}
