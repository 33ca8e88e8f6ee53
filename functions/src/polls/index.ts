import type { AnyPollPost } from '@/domain/polls/datePoll';
import { votes } from '../core/collections';
import type { PostArea } from '../postBase/postArea';
import { castVote, namedVotes } from './castVote';
import { closeIfDue, closePoll, scheduleClosing } from './closing';
import { eraseVotes } from './eraseVotes';

export const pollsArea: Omit<PostArea<AnyPollPost>, 'marked'> = {
  endpoints: [castVote],
  jobs: [closePoll],
  afterSave: scheduleClosing,
  // Its time may have run out while it was hidden.
  afterRestoring: (post, { tx, now }) => closeIfDue(tx, post, now),
  eraseResponses: eraseVotes,
  dependents: () => [votes.all(), namedVotes()],
};
