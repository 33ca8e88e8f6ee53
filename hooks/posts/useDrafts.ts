import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useNetwork } from '@/lib/device/network';
import type { Draft } from '@/lib/sync/draft';
import type { Outbox, OutboxState } from '@/lib/sync/outbox';

/** An outbox's drafts, and whether the submitted ones are held up. */
export function useDrafts<Content>(outbox: Outbox<Content>): OutboxState<Content> {
  const { drafts, stalled } = useStore(outbox.store);
  const online = useNetwork((network) => network.online);
  return { drafts, stalled: stalled || !online };
}

/** Leaves out what is still in its field, so that typing redraws no list. */
export function useSubmittedDrafts<Content>(outbox: Outbox<Content>): Draft<Content>[] {
  return useStore(
    outbox.store,
    useShallow(({ drafts }) => drafts.filter(({ state }) => state !== 'unfinished')),
  );
}
