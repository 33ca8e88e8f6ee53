import { castVoteCall } from '@/domain/polls/calls';
import type { Vote } from '@/domain/polls/poll';
import type { Identified, Source } from '@/lib/sync/source';

import { call } from './call';
import { documentSource } from './sources';

export function ownVoteSource(userId: string, postId: string): Source<Vote & Identified> {
  return documentSource<Vote>(`users/${userId}/votes`, postId);
}

export function castVote(postId: string, optionId: string): Promise<void> {
  return call(castVoteCall, { postId, optionId });
}
