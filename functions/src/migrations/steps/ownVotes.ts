import { takesVotes } from '@/domain/polls/datePoll';
import { answersIn, ownPollAnswers, type Vote } from '@/domain/polls/vote';
import { posts } from '../../core/collections';
import { setOwnAnswer } from '../../postBase/ownAnswers';
import type { MigrationStep } from '../step';

/** In version 1, each poll's card listened for the reader's vote by itself. */
export const ownVotes: MigrationStep = {
  name: 'ownVotes',
  collections: {
    async votes(vote: Vote, { tx }) {
      const post = await tx.get(posts().doc(vote.postId));
      if (!takesVotes(post)) return;
      setOwnAnswer(tx, ownPollAnswers, vote, {
        answers: answersIn(vote),
        endsAt: post.poll.closesAt,
      });
    },
  },
};
