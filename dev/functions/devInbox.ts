import { onRequest } from 'firebase-functions/https';
import { SERVER_LOCATION } from '@/domain/deployment';
import { recorded } from './outbox';

const SHOWN = 10;

/** The latest SMS, for the code panel that the dev entry lays over the app. */
export const devInbox = onRequest({ region: SERVER_LOCATION, cors: true }, async (_, response) => {
  const latest = (await recorded('sms')).slice(0, SHOWN);
  response.json(latest.map(({ to, message, at }) => ({ to, message, at })));
});
