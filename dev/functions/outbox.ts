import { getFirestore, type CollectionReference } from 'firebase-admin/firestore';
import type { PushDevice, PushPayload } from '@/domain/services';

interface SentSms {
  kind: 'sms';
  /** A phone number. */
  to: string;
  message: string;
  at: number;
}

interface SentPush {
  kind: 'push';
  /** A user id. */
  to: string;
  payload: PushPayload;
  /** Without any, a real service would have delivered nothing. */
  devices: PushDevice[];
  at: number;
}

type Sent = SentSms | SentPush;

const outbox = (): CollectionReference => getFirestore().collection('_devOutbox');

export async function record(sent: Sent): Promise<void> {
  await outbox().add(sent);
}

/** What the stand-ins have recorded, newest first. Sorted here, so that it needs no index. */
export async function recorded<Kind extends Sent['kind']>(
  kind: Kind,
  to?: string,
): Promise<Extract<Sent, { kind: Kind }>[]> {
  const ofKind = outbox().where('kind', '==', kind);
  const { docs } = await (to ? ofKind.where('to', '==', to) : ofKind).get();
  return docs.map((doc) => doc.data() as Extract<Sent, { kind: Kind }>).sort((a, b) => b.at - a.at);
}

export async function latestSmsCode(phone: string): Promise<string> {
  const [latest] = await recorded('sms', phone);
  const code = latest?.message.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No code was sent to ${phone}.`);
  return code;
}
