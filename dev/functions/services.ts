import { functionUrl, originOf } from '@/dev/addresses';
import { ownerOf } from '@/dev/media';
import { DEV_OPERATOR } from '@/dev/operator';
import { DEFAULT_SMS_POLICY, type ServerServices } from '@/functions/src/core/services';
import { record } from './outbox';

async function askMediaServer(location: string, request: RequestInit): Promise<Response> {
  const response = await fetch(originOf('media') + location, request);
  if (!response.ok) throw new Error(`The media server answered ${response.status}.`);
  return response;
}

/** Puts a picture or a PDF on the media server as the app would, and returns its URL. */
export async function storePicture(
  ownerId: string,
  content: Buffer,
  type = 'image/jpeg',
): Promise<string> {
  const response = await askMediaServer(`/media/${ownerId}`, {
    method: 'POST',
    headers: { 'Content-Type': type },
    body: new Uint8Array(content),
  });
  const { url } = (await response.json()) as { url: string };
  return url;
}

export const devServices: ServerServices = {
  now: () => Date.now(),
  smsPolicy: {
    ...DEFAULT_SMS_POLICY,
    perAddressHourly: Infinity,
    perAddressDaily: Infinity,
    totalDaily: Infinity,
  },
  functionUrl,
  webUrl: () => originOf('app'),
  operator: () => DEV_OPERATOR,
  digestKey: () => 'only for development',
  sms: {
    async send(to, message) {
      await record({ kind: 'sms', to, message, at: Date.now() });
      console.log(`SMS to ${to}: ${message}`);
    },
  },
  push: {
    async send(to, payload, devices) {
      await record({ kind: 'push', to, payload, devices, at: Date.now() });
      return { deadTokens: [] };
    },
  },
  media: {
    ownerOf,
    async remove(url) {
      const { protocol, pathname } = new URL(url);
      // A picture in a phone's own files is out of the server's reach.
      if (protocol === 'http:') await askMediaServer(pathname, { method: 'DELETE' });
    },
  },
};
