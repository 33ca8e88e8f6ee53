import type { OwnAnswers } from '@/domain/postBase/ownAnswers';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveSelector } from '@/hooks/lists/useLiveList';
import { ownAnswersSource } from '@/lib/api/posts';
import { holdListLast } from '@/lib/sync/lists';

/**
 * A part of what the reader has said to posts. All cards share one listener, and each is redrawn
 * only when its own part changes.
 */
export function useOwnAnswers<Part>(select: (own: OwnAnswers) => Part): Part {
  const source = ownAnswersSource(useAccount().user.id);
  return useLiveSelector(source, ([own]) => select(own ?? {}), holdListLast);
}
