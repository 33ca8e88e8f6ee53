import { dequal } from 'dequal';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { OwnAnswers } from '@/domain/posts/ownAnswers';
import { useAccount } from '@/hooks/account/useAccount';
import { ownAnswersSource } from '@/lib/api/posts';
import { holdListLast, listFor } from '@/lib/sync/lists';

/**
 * A part of what the reader has said to posts. All cards share one listener, and each is redrawn
 * only when its own part changes.
 */
export function useOwnAnswers<Part>(select: (own: OwnAnswers) => Part): Part {
  const list = listFor(ownAnswersSource(useAccount().user.id));
  useEffect(() => holdListLast(list), [list]);
  const [stable] = useState(keepingEqualValues<Part>);
  return useStore(list.store, ({ rows }) => stable(select(rows[0] ?? {})));
}

function keepingEqualValues<Value>(): (value: Value) => Value {
  let last: Value;
  return (value) => (dequal(last, value) ? last : (last = value));
}
