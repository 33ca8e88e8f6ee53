import { castVoteCall, chooseDateCall, type VoteInput } from '@/domain/polls/calls';
import type { NamedVote } from '@/domain/polls/vote';
import type { Source } from '@/lib/sync/source';

import { call } from './call';
import { listSource } from './sources';

export function namedVotesSource(postId: string): Source<NamedVote> {
  return listSource<NamedVote>({
    collection: 'namedVotes',
    filters: [['postId', '==', postId]],
    order: { field: 'sortKey', direction: 'asc', of: (vote) => vote.sortKey },
  });
}

export function castVote(vote: VoteInput): Promise<void> {
  return call(castVoteCall, vote);
}

export function chooseDate(postId: string, optionId: string): Promise<{ eventId: string }> {
  return call(chooseDateCall, { postId, optionId });
}
