/** What `doctor` can ask any HTTP function, which answers with its own rights and secrets. */
import { getAuth } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';
import { SECOND, withDeadline } from '@/domain/durations';
import { addressOf } from '../core/callServices';
import { users } from '../core/collections';
import type { ServerServices } from '../core/services';
import { liveDevicesOf } from '../notifications/pushTokens';

/** Holds the probe's id. */
export const PROBE_HEADER = 'X-Tilia-Probe';

const DEADLINE = 20 * SECOND;

/** `to` is a phone number or a user's id. */
type Question = (asked: {
  services: ServerServices;
  request: Request;
  to: string;
}) => Promise<unknown>;

const QUESTIONS = {
  address: async ({ request }) => addressOf(request),
  adapters: async ({ services: { sms, push, media } }) => ({
    sms: !!sms,
    push: !!push,
    media: !!media,
  }),
  hasDigestKey: async ({ services }) => !!services.digestKey(),
  async signToken() {
    await getAuth().createCustomToken('probe');
  },
  async sendSms({ services: { sms }, to }) {
    if (!sms) throw new Error('There is no adapter');
    await sms.send(to, 'Tilia: Test');
  },
  async sendPush({ services: { push, now }, to }) {
    if (!push) throw new Error('There is no adapter');
    const user = (await users().doc(to).get()).data();
    const devices = user ? liveDevicesOf(user, now()) : [];
    const payload = { title: 'Tilia', body: 'Test', link: '/notifications' };
    const { deadTokens } = await push.send(to, payload, devices);
    return { deviceCount: devices.length - deadTokens.length };
  },
} satisfies Record<string, Question>;

export type QuestionName = keyof typeof QUESTIONS;
export type AnswerTo<Name extends QuestionName> = Awaited<ReturnType<(typeof QUESTIONS)[Name]>>;

/** A service's own error goes to the operator alone, and not to the log: it may quote a number. */
export function answerProbe(
  services: ServerServices,
  request: Request,
): Promise<{ answer?: unknown; failure?: string }> {
  const { question, to } = request.body as { question: QuestionName; to: string };
  const ask: Question = QUESTIONS[question];
  return withDeadline(ask({ services, request, to }), DEADLINE).then(
    (answer) => ({ answer }),
    (error: unknown) => ({ failure: error instanceof Error ? error.message : String(error) }),
  );
}
