import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useNetwork } from '@/lib/device/network';
import { countDrafts, OUTBOXES } from '@/lib/outboxes';
import type { Draft } from '@/lib/sync/draft';
import type { DraftsState } from '@/lib/sync/draftStore';
import type { Outbox } from '@/lib/sync/outbox';

/** An outbox's drafts, and whether the submitted ones are held up. */
export function useDrafts<Content>(outbox: Outbox<Content>): DraftsState<Content> {
  const { drafts, stalled } = useStore(outbox.store);
  const online = useNetwork((network) => network.online);
  return { drafts, stalled: stalled || !online };
}

/** Leaves out what is still in its field, so that typing redraws no list. */
export function useSubmittedDrafts<Content>(outbox: Outbox<Content>): Draft<Content>[] {
  return useStore(
    outbox.store,
    useShallow(({ drafts, reopenedId }) =>
      drafts.filter(({ id, state }) => state !== 'unfinished' && id !== reopenedId),
    ),
  );
}

function onDraftsChange(listener: () => void): () => void {
  const stops = OUTBOXES.map(({ store }) => store.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

export function useDraftCount(): number {
  return useSyncExternalStore(onDraftsChange, countDrafts);
}
