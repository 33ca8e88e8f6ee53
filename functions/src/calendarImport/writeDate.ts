import { dequal } from 'dequal';
import {
  isImported,
  seriesKey,
  type EventPost,
  type ImportedPost,
} from '@/domain/events/eventPost';
import { Merge } from '@/domain/merge';
import { homeOfAuthor } from '@/domain/posts/addressing';
import type { PostInput } from '@/domain/posts/calls';
import type { Post } from '@/domain/posts/post';
import { needsHelp } from '@/domain/shifts/shift';
import type { ResidentContext } from '../core/callable';
import { posts } from '../core/collections';
import type { Transaction } from '../core/transaction';
import { followEventEdit } from '../events/followEdit';
import { searchIdOf } from '../events/indexSeries';
import { refreshSeriesCards } from '../events/seriesCards';
import type { Authorship } from '../postBase/authorship';
import { buildPost } from '../postBase/buildPost';
import { holdIfListed } from '../posts/hiddenPosts';
import { indexPost } from '../search/entries';
import { digestsOf, mergedDate } from './edits';
import type { Step } from './plan';

export interface ImportContext extends ResidentContext, Authorship {
  tx: Transaction;
  groupId: string;
  /** The dates of this commit that wait for a moderator. */
  heldByTitle: Map<string, string>;
  overruledIds: string[];
}

/** Creates or revises the post of one date. Answers, comments, pictures and shifts carry over. */
export async function writeDate(
  step: Step,
  before: Post | undefined,
  context: ImportContext,
): Promise<void> {
  const { tx, now } = context;
  const { origin } = step;
  if (before && (!isImported(before) || dequal(before.origin, origin))) return;

  const saveContext = { ...context, before, input: inputFor(step, before, context) };
  // Unlike an event typed in, a date may have begun already: no start lies before time zero.
  const asRead = { ...saveContext, now: 0 };
  const heldWith = await holdIfListed(buildPost(asRead), saveContext, context.heldByTitle);
  const built = buildPost<EventPost>({ ...asRead, heldWith });
  const event = withCancellation(built, step, before);
  const post: ImportedPost = {
    ...built,
    origin,
    fileDigests:
      before?.origin.version === origin.version ? before.fileDigests : digestsOf(step.date),
    event,
    inFeed: false,
    inHelp: needsHelp(event, now),
    agendaOnly: true,
    createdAt: before?.createdAt ?? now,
    updatedAt: now,
  };
  tx.set(posts().doc(post.id), post);
  followEventEdit(post, saveContext);
  // Dates of one name share a search entry, which should lead to the next that takes place.
  tx.gather(`imported/${seriesKey(post)}`, post, (namesakes) => {
    if (namesakes.length > 1) refreshSeriesCards(tx, post);
    else if (!event.cancelled) indexPost(post, saveContext, searchIdOf(post));
  });
}

function inputFor(
  step: Step,
  before: ImportedPost | undefined,
  { groupId, user, overruledIds }: ImportContext,
): PostInput {
  const date = before
    ? mergedDate(step, before, new Merge(() => overruledIds.includes(before.id)))
    : { ...step.date, ...step.origin.readers };
  const { title, description, startsAt, endsAt, allDay, place, visibility, onWebsite } = date;
  return {
    id: step.postId,
    type: 'event',
    title,
    body: description,
    event: { startsAt, endsAt, allDay, place, maxParticipants: before?.event.maxParticipants },
    authorGroupId: groupId,
    visibility,
    onWebsite,
    municipalityId: visibility === 'municipality' ? homeOfAuthor(user, groupId) : null,
  };
}

/** A file can take back its own cancellation, but not an editor's. */
function withCancellation(
  { event }: EventPost,
  { origin }: Step,
  before: ImportedPost | undefined,
): EventPost['event'] {
  const cancelled = origin.cancelled || (event.cancelled && !before?.origin.cancelled);
  return { ...event, cancelled, sequence: event.sequence + Number(cancelled !== event.cancelled) };
}
