import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { withDeadline } from '@/domain/durations';
import {
  SERVICE_DEADLINES,
  type PushDevice,
  type PushPayload,
  type PushService,
} from '@/domain/services';
import { delivered, type Test } from './runner';

interface PushSetup {
  push: Pick<PushService, 'send'>;
  userId: string;
  /** A phone of your own. */
  device: PushDevice;
  /** One that the provider no longer knows, as after uninstalling the app. */
  deadDevice?: PushDevice;
  /** What has gone to that phone. */
  received(): Promise<PushPayload[]>;
  /** The same adapter with a wrong key. */
  misconfigured?: Pick<PushService, 'send'>;
}

const newPayload = (): PushPayload => ({
  title: 'Grüezi & «bonjour» 🌳',
  body: 'C’è "posta" <qui>',
  link: `/post/${randomUUID()}`,
});

export function pushContract(test: Test, setup: PushSetup): void {
  const { push, userId, device, deadDevice, received, misconfigured } = setup;
  const send = (payload: PushPayload, devices: PushDevice[]) =>
    withDeadline(push.send(userId, payload, devices), SERVICE_DEADLINES.push);

  test('push: it is accepted in time, arrives whole, and only dead tokens are named', async () => {
    const payload = newPayload();
    const dead = deadDevice ? [deadDevice] : [];
    const { deadTokens } = await send(payload, [...dead, device]);
    assert.deepEqual(
      deadTokens,
      dead.map(({ token }) => token),
    );
    const { title, body, link } = await delivered(received, (one) => one.link === payload.link);
    assert.deepEqual({ title, body, link }, payload);
  });

  test('push: a person without a device is no failure', async () => {
    assert.deepEqual((await send(newPayload(), [])).deadTokens, []);
  });

  if (!misconfigured) return;
  test("push: the provider's refusal is thrown, and not taken for a dead token", async () => {
    await assert.rejects(misconfigured.send(userId, newPayload(), [device]));
  });
}
