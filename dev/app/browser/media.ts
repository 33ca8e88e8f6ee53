import { ownerOf } from '@/dev/media';
import type { AppServices } from '@/lib/services';

import type { DevMachine } from '../emulators';

/** Pictures go to the dev machine's disk, so that a second browser sees them. */
export function mediaOn({ host, ports }: DevMachine): AppServices['media'] {
  return {
    ownerOf,
    async upload({ uri, ownerId }) {
      const response = await fetch(`http://${host}:${ports.media}/media/${ownerId}`, {
        method: 'POST',
        headers: { 'Content-Type': 'image/jpeg' },
        body: await (await fetch(uri)).arrayBuffer(),
      });
      if (!response.ok) throw new Error(`The media server answered ${response.status}.`);
      return ((await response.json()) as { url: string }).url;
    },
  };
}
