import type { Byline } from '../byline';
import { ownEntries } from '../postBase/ownAnswers';
import { sortKey } from '../words';
import type { VoteAnswer } from './calls';
import { isMultiple, type Poll, type PollOption } from './poll';

/** What one person has said, by option id. */
export type Answers = Record<string, VoteAnswer>;

/** `users/{userId}/votes/{postId}`: only the voter reads it. */
export interface Vote {
  postId: string;
  userId: string;
  /** In a poll that takes one answer. */
  optionId?: string;
  /** In one that takes several. */
  answers?: Answers;
}

export const ownPollAnswers = ownEntries<{ answers: Answers; endsAt: number }>('votes');

/** `namedVotes/{postId}:{userId}`: the copy for the post's readers, if the poll shows names. */
export interface NamedVote extends Byline {
  id: string;
  postId: string;
  userId: string;
  sortKey: string;
  answers: Answers;
}

export function voterStamp(byline: Byline): Byline & Pick<NamedVote, 'sortKey'> {
  return { ...byline, sortKey: sortKey(byline.authorName ?? '') };
}

export function answersIn(vote: Vote | undefined): Answers {
  return vote?.optionId ? { [vote.optionId]: 'yes' } : (vote?.answers ?? {});
}

/** A person's answers after one more. In a plain poll, "no" takes an answer back. */
export function withAnswer(
  poll: Poll<PollOption>,
  earlier: Answers,
  option: PollOption,
  answer: VoteAnswer,
): Answers {
  const all = Object.entries({ ...(isMultiple(poll) && earlier), [option.id]: answer });
  const keepsNo = option.maybeCount !== undefined;
  return Object.fromEntries(all.filter(([, given]) => keepsNo || given !== 'no'));
}

export function allowsAnswer(
  poll: Poll<PollOption>,
  option: PollOption,
  answer: VoteAnswer,
): boolean {
  return { yes: true, maybe: option.maybeCount !== undefined, no: isMultiple(poll) }[answer];
}

/** The counts after one person's answers have changed. */
export function withVoteChanged<P extends Poll<PollOption>>(
  poll: P,
  from: Answers,
  to: Answers,
): P {
  const change = (holds: (answers: Answers) => boolean): number =>
    Number(holds(to)) - Number(holds(from));
  const options = poll.options.map(({ voteCount, maybeCount, ...option }) => ({
    ...option,
    voteCount: voteCount + change((answers) => answers[option.id] === 'yes'),
    ...(maybeCount !== undefined && {
      maybeCount: maybeCount + change((answers) => answers[option.id] === 'maybe'),
    }),
  }));
  if (poll.voterCount === undefined) return { ...poll, options };
  const voterCount = poll.voterCount + change((answers) => Object.keys(answers).length > 0);
  return { ...poll, options, voterCount };
}
