import type { EventPost } from '@/domain/events/eventPost';
import { chooseDateCall } from '@/domain/polls/calls';
import { periodOfOption, type DateOption, type DatePollPost } from '@/domain/polls/datePoll';
import { isShown } from '@/domain/postBase/basePost';
import { baseInputOf } from '@/domain/postBase/input';
import type { PostInput } from '@/domain/posts/calls';
import { refuseUnless } from '@/domain/refusal';
import { residentCall, type ResidentContext } from '../core/callable';
import { posts } from '../core/collections';
import { transact, type Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { namedVotes } from '../polls/castVote';
import { readManagedPost } from '../postBase/access';
import { readAuthorship } from '../postBase/authorship';
import { buildPost } from '../postBase/buildPost';
import { aboutPost } from '../postBase/notices';
import { owningGroupId, requireOpenGroup } from '../postBase/openGroup';
import { announcePost } from '../posts/announcePost';
import { areaOf } from '../posts/postAreas';
import { indexPost } from '../search/entries';

export const chooseDate = residentCall(chooseDateCall, ({ postId, optionId }, context) =>
  transact(async (tx) => {
    const { user, now } = context;
    const post = await readManagedPost(tx, postId, user);
    refuseUnless(post.type === 'datePoll', 'invalidInput');
    refuseUnless(isShown(post), 'forbidden');
    const { poll } = post;
    const date = poll.options.find(({ id }) => id === optionId);
    refuseUnless(date, 'invalidInput');
    if (poll.chosen?.optionId === optionId) return { eventId: poll.chosen.eventId };
    refuseUnless(!poll.chosen, 'pollClosed');

    const event = await createEvent(tx, eventInputOf(post, date), context);
    const chosen = { optionId, eventId: event.id };
    tx.update(posts().doc(postId), { status: 'closed', poll: { ...poll, closesAt: now, chosen } });
    await announceEvent(tx, event, postId);
    return { eventId: event.id };
  }),
);

/** Pictures and PDFs stay with the poll, since they leave the media store when it is deleted. */
function eventInputOf(post: DatePollPost, date: DateOption): PostInput {
  return {
    ...baseInputOf(post),
    id: posts().doc().id,
    type: 'event',
    authorGroupId: post.authorGroupId,
    imageUrls: [],
    documents: [],
    schedule: null,
    event: { ...periodOfOption(date, post.poll), place: post.poll.place },
  };
}

async function createEvent(
  tx: Transaction,
  input: PostInput,
  caller: ResidentContext,
): Promise<EventPost> {
  const context = {
    ...caller,
    ...(await readAuthorship(input, caller)),
    tx,
    input,
    before: undefined,
  };
  const event = buildPost<EventPost>(context);
  await requireOpenGroup(tx, owningGroupId(event));
  tx.set(posts().doc(event.id), event);
  indexPost(event, context);
  await areaOf(event.type).afterSave?.(event, context);
  return event;
}

/** Voters hear which date it is, and everyone else of a new post as usual. */
async function announceEvent(tx: Transaction, post: EventPost, pollId: string): Promise<void> {
  const cast = await tx.query(namedVotes().where('postId', '==', pollId));
  const userIds = cast.map((vote) => vote.data().userId).filter((id) => id !== post.authorUserId);
  const { startsAt } = post.event;
  announce(
    tx,
    {
      ...aboutPost(post),
      kind: 'dateChosen',
      params: { startsAt },
      category: 'events',
      actorId: null,
    },
    { userIds },
  );
  announcePost(post, { tx }, userIds);
}
