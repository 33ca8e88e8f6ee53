import { HOUR } from '@/domain/durations';
import { server } from './server';

/** Delivers what is due, and returns the person's pushes since the last look, as title and body. */
export async function newPushesTo(person) {
  await server.runJobs();
  const theirs = server.pushes.filter(({ to }) => to === person.id);
  server.pushes = server.pushes.filter((push) => !theirs.includes(push));
  return theirs.map(({ payload }) => `${payload.title}\n${payload.body}`);
}

/** Does something while the push service is down, and returns the payloads that it failed on. */
export async function duringOutage(act, duration = 0) {
  const working = server.services.push;
  const send = vi.fn().mockRejectedValue(new Error('down'));
  server.services.push = { send };
  await act();
  await server.runJobs();
  for (let waited = 0; waited < duration; waited += HOUR) {
    server.time += HOUR;
    await server.runJobs();
  }
  server.services.push = working;
  return send.mock.calls.map(([, payload]) => payload);
}
