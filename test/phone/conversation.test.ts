import { randomUUID } from 'node:crypto';

import { router } from 'expo-router';

import { threadIdOf, threadLink } from '@/domain/chat/thread';
import { saveGroupCall } from '@/domain/groups/calls';
import { requestCode } from '@/lib/api/accounts';
import { call } from '@/lib/api/call';
import { signIn } from '@/lib/session/session';

import {
  closeApp,
  field,
  fill,
  newcomerToVillageWith,
  openApp,
  shown,
  smsCodeFor,
  tap,
} from './support/app';

jest.setTimeout(240_000);
afterAll(closeApp);

// The chat library is older than this React Native, and has files of its own for each platform.
test('a message is sent and drawn', async () => {
  const { postalCode, phone } = newcomerToVillageWith('Welcome');
  const { faults } = openApp();
  await field('Join your village');
  await requestCode({ phone, postalCode, firstName: 'Anna', lastName: 'Muster', language: 'en' });
  await signIn(phone, await smsCodeFor(phone));
  await field('Chats');
  const id = randomUUID();
  await call(saveGroupCall, {
    id,
    name: 'Choir',
    kind: 'club',
    description: 'We sing.',
    joinMode: 'open',
  });

  router.push(threadLink(threadIdOf.group(id)));
  await fill('Your message', 'Rehearsal at eight');
  await tap('Send');

  expect(await shown(/· Sent$/)).toBeOnTheScreen();
  expect(await shown('Rehearsal at eight')).toBeOnTheScreen();
  expect(faults).toEqual([]);
});
