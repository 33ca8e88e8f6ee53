import { dequal } from 'dequal';
import { audiencesWhenShown } from '@/domain/accounts/audiences';
import type { AnyPollPost } from '@/domain/polls/datePoll';
import { hasNamedVotes } from '@/domain/polls/poll';
import { votes } from '../core/collections';
import { enqueue } from '../core/jobs';
import type { PostArea } from '../postBase/postArea';
import { castVote, namedVotes } from './castVote';
import { closeIfDue, closePoll, scheduleClosing } from './closing';
import { eraseVotes, withdrawNamedVotes } from './eraseVotes';

export const pollsArea: PostArea<AnyPollPost> = {
  endpoints: [castVote],
  jobs: [closePoll, withdrawNamedVotes],
  afterSave(post, context) {
    const { tx, before } = context;
    scheduleClosing(post, context);
    if (
      before &&
      hasNamedVotes(post) &&
      !dequal(audiencesWhenShown(before), audiencesWhenShown(post))
    )
      enqueue(tx, withdrawNamedVotes, { postId: post.id });
  },
  // Its time may have run out while it was hidden.
  afterRestoring: (post, { tx, now }) => closeIfDue(tx, post, now),
  afterAccessLost: (loss, tx) => enqueue(tx, withdrawNamedVotes, loss),
  eraseResponses: eraseVotes,
  dependents: () => [votes.all(), namedVotes()],
};
