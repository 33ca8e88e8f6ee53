import { dequal } from 'dequal';
import { isForGroups } from '../accounts/audiences';
import { isGuest, type User } from '../accounts/user';
import type { BasePost } from '../postBase/basePost';
import { refuseUnless } from '../refusal';
import type { PollInput } from './calls';

export interface PollOption {
  id: string;
  voteCount: number;
  /** Only where an option can be answered with "if need be", and with a "no" that is kept. */
  maybeCount?: number;
}

export interface Poll<Option extends PollOption = PollOption & { label: string }> {
  options: Option[];
  closesAt: number;
  /** Only where a person may give several answers, since the counts then add up to more. */
  voterCount?: number;
  named?: true;
}

export interface PollPost extends BasePost<'poll'> {
  poll: Poll;
}

/** What voting and closing need of either type of poll. */
export interface VotingPost extends BasePost {
  poll: Poll<PollOption>;
}

export function isMultiple(poll: Poll<PollOption>): boolean {
  return poll.voterCount !== undefined;
}

export function countVoters(poll: Poll<PollOption>): number {
  return poll.voterCount ?? poll.options.reduce((total, option) => total + option.voteCount, 0);
}

export function percentOf(option: PollOption, poll: Poll): number {
  const total = countVoters(poll);
  // Multiplying first keeps 23 of 40 at exactly 57.5.
  return total === 0 ? 0 : Math.round((option.voteCount * 100) / total);
}

export function hasNamedVotes({ poll }: VotingPost): boolean {
  return !!poll.named && countVoters(poll) > 0;
}

/** The status counts too: a call that began in time may get its turn only after the closing. */
export function isOpen({ poll, status }: VotingPost, now: number): boolean {
  return status !== 'closed' && now < poll.closesAt;
}

export function savedPollInput(poll: Poll): PollInput {
  return {
    options: poll.options.map(({ label }) => label),
    closesAt: poll.closesAt,
    multiple: isMultiple(poll),
    named: !!poll.named,
  };
}

/** The poll as its author creates or edits it. What people voted on, and how, stays as it was. */
export function revisedPoll(input: PollInput, post: PollPost | undefined, now: number): Poll {
  const saved = post && savedPollInput(post.poll);
  const { closesAt } = input;
  const multiple = input.multiple ?? saved?.multiple;
  const named = input.named ?? saved?.named;
  if (post && dequal(saved, { ...input, multiple, named })) return post.poll;

  refuseUnless(!post || isOpen(post, now), 'pollClosed', 'poll.closesAt');
  refuseUnless(closesAt > now, 'timeNotInFuture', 'poll.closesAt');
  if (saved && countVoters(post.poll) > 0) {
    refuseUnless(dequal(input.options, saved.options), 'pollHasVotes', 'poll.options');
    refuseUnless(multiple === saved.multiple, 'pollTermsFixed', 'poll.multiple');
    refuseUnless(named === saved.named, 'pollTermsFixed', 'poll.named');
    return { ...post.poll, closesAt };
  }
  const options = input.options.map((label, index) => ({ id: `${index}`, label, voteCount: 0 }));
  return { options, closesAt, ...(multiple && { voterCount: 0 }), ...(named && { named }) };
}

/** A guest sees what their group asks the village, but the answer is the village's. */
export function mayVote(user: User, post: VotingPost): boolean {
  return !isGuest(user) || isForGroups(post.visibility);
}
