import type { BrowserTabs } from '@/lib/device/types';

const LEAD_LOCK = 'tilia:lead';

/** One channel for all topics, so that a draft never arrives before its pictures. */
const channel = new BroadcastChannel('tilia');

let isLeading = false;
let isReloading = false;
let onLead = (): void => {};

export const tabs: BrowserTabs = {
  tell(topic, message) {
    if (!isReloading) channel.postMessage({ topic, message });
  },
  listen(topic, listener) {
    channel.addEventListener('message', ({ data }) => {
      if (data.topic === topic) listener(data.message);
    });
  },
  isLeading: () => isLeading,
  onLead(listener) {
    onLead = listener;
  },
  reload() {
    isReloading = true;
    location.reload();
  },
};

export async function isOnlyTab(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return !held.some(({ name }) => name === LEAD_LOCK);
}

/** Leads from now on and whenever it is used. In between it queues, in case the leader is closed. */
export function leadWhileInUse(): void {
  let queued: AbortController | null = new AbortController();

  function lead(): Promise<never> {
    isLeading = true;
    queued = null;
    onLead();
    return new Promise(() => {});
  }

  /** A request is rejected when another tab steals the lock, or when it is withdrawn. */
  function request(options: LockOptions): void {
    navigator.locks.request(LEAD_LOCK, options, lead).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
      if (options.signal?.aborted) return;
      isLeading = false;
      queued = new AbortController();
      request({ signal: queued.signal });
    });
  }

  function takeOver(): void {
    if (!queued) return;
    queued.abort();
    queued = null;
    request({ steal: true });
  }

  for (const use of ['focus', 'pointerdown', 'keydown']) addEventListener(use, takeOver, true);
  takeOver();
}
