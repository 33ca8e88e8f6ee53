import type { Resident } from '@/dev/demo/resident';
import type { VoteAnswer } from '@/domain/polls/calls';
import type { PostInput } from '@/domain/posts/calls';
import { castVote } from '@/functions/src/polls/castVote';
import { publish } from './village';

export function publishDatePoll(
  author: Resident,
  dates: number[],
  fields: Partial<PostInput> = {},
) {
  const datePoll = { dates, place: 'Hall' };
  return publish(author, { type: 'datePoll', title: 'Fondue', datePoll, ...fields });
}

/** Answers the poll's dates in their order. */
export async function answerDates(voter: Resident, post: PostInput, ...answers: VoteAnswer[]) {
  for (const [index, answer] of answers.entries()) {
    const optionId = `${post.datePoll?.dates[index]}`;
    await voter.call(castVote, { postId: post.id, optionId, answer, named: true });
  }
}
