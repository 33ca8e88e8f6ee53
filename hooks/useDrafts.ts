import { useStore } from 'zustand';

import { useNetwork } from '@/lib/device/network';
import type { Outbox, OutboxState } from '@/lib/sync/outbox';

/** An outbox's drafts, and whether the submitted ones are held up. */
export function useDrafts<Content>(outbox: Outbox<Content>): OutboxState<Content> {
  const { drafts, stalled } = useStore(outbox.store);
  const online = useNetwork((network) => network.online);
  return { drafts, stalled: stalled || !online };
}
