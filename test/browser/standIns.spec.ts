/** These open no page. They are here because this suite has the whole backend running. */
import { originOf } from '@/dev/addresses';
import { mediaOn } from '@/dev/app/browser/media';
import { recorded } from '@/dev/functions/outbox';
import { devServices } from '@/dev/functions/services';
import { mediaContract } from '../contracts/media';
import { pushContract } from '../contracts/push';
import { smsContract } from '../contracts/sms';
import { test } from './support/test';

const phone = '+41790009999';
const userId = 'contract';

smsContract(test, {
  sms: devServices.sms,
  phone,
  received: async () => (await recorded('sms', phone)).map(({ message }) => message),
});

pushContract(test, {
  push: devServices.push,
  userId,
  device: { token: 'contract', platform: 'web' },
  received: async () => (await recorded('push', userId)).map(({ payload }) => payload),
});

const { hostname, port } = new URL(originOf('media'));
mediaContract(test, {
  media: { ...mediaOn({ host: hostname, ports: { media: port } }), ...devServices.media },
  ownerId: userId,
});
