import { dequal } from 'dequal';
import { isForGroups } from '../accounts/audiences';
import { isGuest, type User } from '../accounts/user';
import type { BasePost } from '../postBase/basePost';
import { refuseUnless } from '../refusal';
import type { PollInput } from './calls';

export interface PollOption {
  id: string;
  label: string;
  voteCount: number;
}

export interface Poll {
  options: PollOption[];
  closesAt: number;
}

export interface PollPost extends BasePost<'poll'> {
  poll: Poll;
}

/** `users/{userId}/votes/{postId}`: only the voter reads it. */
export interface Vote {
  postId: string;
  userId: string;
  optionId: string;
}

export function totalVotes(poll: Poll): number {
  return poll.options.reduce((total, option) => total + option.voteCount, 0);
}

export function percentOf(option: PollOption, poll: Poll): number {
  const total = totalVotes(poll);
  // Multiplying first keeps 23 of 40 at exactly 57.5.
  return total === 0 ? 0 : Math.round((option.voteCount * 100) / total);
}

/** The status counts too: a call that began in time may get its turn only after the closing. */
export function isOpen({ poll, status }: PollPost, now: number): boolean {
  return status !== 'closed' && now < poll.closesAt;
}

/** The counts after one person's vote goes from one option to another. Null is no option. */
export function withVoteMoved(poll: Poll, fromId: string | null, toId: string | null): Poll {
  const options = poll.options.map((option) => ({
    ...option,
    voteCount: option.voteCount + Number(option.id === toId) - Number(option.id === fromId),
  }));
  return { ...poll, options };
}

/** The poll as its author creates or edits it. What people voted on stays as it was. */
export function revisedPoll(input: PollInput, post: PollPost | undefined, now: number): Poll {
  const before = post?.poll;
  const labelsBefore = before?.options.map((option) => option.label);
  const keepsOptions = dequal(labelsBefore, input.options);
  if (before && keepsOptions && before.closesAt === input.closesAt) return before;

  refuseUnless(!post || isOpen(post, now), 'pollClosed', 'poll.closesAt');
  refuseUnless(input.closesAt > now, 'timeNotInFuture', 'poll.closesAt');
  if (before && keepsOptions) return { ...before, closesAt: input.closesAt };

  refuseUnless(!before || totalVotes(before) === 0, 'pollHasVotes', 'poll.options');
  const options = input.options.map((label, index) => ({ id: `${index}`, label, voteCount: 0 }));
  return { options, closesAt: input.closesAt };
}

/** A guest sees what their group asks the village, but the answer is the village's. */
export function mayVote(user: User, post: PollPost): boolean {
  return !isGuest(user) || isForGroups(post.visibility);
}
