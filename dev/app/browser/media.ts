import { ownerOf } from '@/dev/media';
import type { MediaFile } from '@/domain/services';
import type { AppServices } from '@/lib/services';

import type { DevMachine } from '../machine';

/** Files go to the dev machine's disk, so that a second browser sees them. */
export function mediaOn({ host, ports }: DevMachine): AppServices['media'] {
  async function send({ uri, ownerId }: MediaFile, type: string): Promise<string> {
    const response = await fetch(`http://${host}:${ports.media}/media/${ownerId}`, {
      method: 'POST',
      headers: { 'Content-Type': type },
      body: await (await fetch(uri)).arrayBuffer(),
    });
    if (!response.ok) throw new Error(`The media server answered ${response.status}.`);
    return ((await response.json()) as { url: string }).url;
  }
  return {
    ownerOf,
    upload: (file) => send(file, 'image/jpeg'),
    uploadPdf: (file) => send(file, 'application/pdf'),
  };
}
