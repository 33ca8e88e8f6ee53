import type { PollPost } from '@/domain/polls/poll';
import { votes } from '../core/collections';
import type { PostArea } from '../postBase/postArea';
import { castVote } from './castVote';
import { closeIfDue, closePoll, scheduleClosing } from './closing';
import { eraseVotes } from './eraseVotes';

export const pollsArea: PostArea<PollPost> = {
  endpoints: [castVote],
  jobs: [closePoll],
  afterSave: scheduleClosing,
  // Its time may have run out while it was hidden.
  afterRestoring: (post, { tx, now }) => closeIfDue(tx, post, now),
  eraseResponses: eraseVotes,
  dependents: () => [votes.all()],
};
