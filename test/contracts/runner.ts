import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@/domain/durations';

/** The `test` of any runner: Node's own, Jest's or Playwright's. */
export type Test = (name: string, body: () => Promise<void>) => unknown;

const DELIVERY_TIME = 30 * SECOND;

/** Waits until a provider has delivered something that `isAwaited`, and returns it. */
export async function delivered<Item>(
  read: () => Promise<Item[]>,
  isAwaited: (item: Item) => boolean,
): Promise<Item> {
  for (const end = Date.now() + DELIVERY_TIME; Date.now() < end; await pause(SECOND)) {
    const item = (await read()).find(isAwaited);
    if (item) return item;
  }
  assert.fail('Nothing was delivered');
}
