import { type VoteInput } from '@/domain/polls/calls';
import type { NamedVote } from '@/domain/polls/vote';
import type { Source } from '@/lib/sync/source';

import { call } from './call';
import { listSource, orderedBy } from './sources';

export function namedVotesSource(postId: string): Source<NamedVote> {
  return listSource<NamedVote>({
    collection: 'namedVotes',
    filters: [['postId', '==', postId]],
    order: orderedBy('sortKey'),
  });
}

export function castVote(vote: VoteInput): Promise<void> {
  return call('castVote', vote);
}

export function chooseDate(postId: string, optionId: string): Promise<{ eventId: string }> {
  return call('chooseDate', { postId, optionId });
}
