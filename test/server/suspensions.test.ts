import { signUp } from '@/dev/demo/resident';
import { DAY } from '@/domain/durations';
import { users } from '@/functions/src/core/collections';
import { digest } from '@/functions/src/core/secrets';
import { reports, suspendedNumbers } from '@/functions/src/moderation/collections';
import { objectToDecision } from '@/functions/src/moderation/objectToDecision';
import { phoneNumberRef } from '@/functions/src/people/phoneNumbers';
import { endSeries } from '@/functions/src/series/endSeries';
import { dismiss, hide, moderatorOf, report, targetOf } from '../support/moderation';
import { datesOf, publishSeries } from '../support/series';
import { refusalOf, server } from '../support/server';
import { GRILL, publishFestival, take } from '../support/shifts';
import { publish } from '../support/village';

let village, anna, marco;

beforeEach(async () => {
  village = await server.foundVillage();
  [anna, marco] = await Promise.all([village.resident('Anna'), moderatorOf(village, 'Marco')]);
});

async function suspend(person) {
  await report(marco, targetOf('user', person));
  await hide(marco, targetOf('user', person));
}

async function startAfresh({ id, phone }) {
  await Promise.all([users().doc(id).delete(), phoneNumberRef(phone).delete()]);
  server.time += DAY;
  const postalCode = village.balsthal.postalCodes[0];
  return signUp(server.services, { firstName: 'Hanna', lastName: 'Neu', postalCode, phone });
}

test('a suspended person cannot post but can object, until the suspension is lifted', async () => {
  const target = targetOf('user', anna);
  await suspend(anna);
  expect(await refusalOf(publish(anna))).toBe('suspended');
  expect(await server.pushesTo(anna)).toEqual(['A moderator has suspended your account']);
  await anna.call(objectToDecision, { ...target, objection: 'It was a joke' });
  await dismiss(marco, target);
  expect(await refusalOf(publish(anna))).toBe('not refused');
});

test('a suspension follows the number to a new account, where a moderator can lift it', async () => {
  await suspend(anna);
  const hanna = await startAfresh(anna);
  expect(await refusalOf(publish(hanna))).toBe('suspended');
  await dismiss(marco, targetOf('user', hanna));
  expect(await refusalOf(publish(hanna))).toBe('not refused');
  expect(await refusalOf(publish(await startAfresh(hanna)))).toBe('not refused');
});

test('a new account cannot report the same thing again', async () => {
  const target = targetOf('post', await publish(marco));
  await report(anna, target);
  expect(await report(await startAfresh(anna), target)).toEqual({ isRepeat: true });
});

test('what outlasts an account holds neither its number nor the digest of it', async () => {
  await report(anna, targetOf('user', marco));
  await suspend(anna);
  for (const lasting of [suspendedNumbers(), reports()]) {
    const { docs } = await lasting.get();
    const stored = JSON.stringify(docs.map((doc) => [doc.id, doc.data()]));
    expect(docs).not.toHaveLength(0);
    expect(stored).not.toContain(anna.phone.slice(3));
    expect(stored).not.toContain(digest(anna.phone));
  }
});

test('a suspended person can give up a shift and call off a series, but take nothing on', async () => {
  const [festival, series] = [await publishFestival(marco, [GRILL]), await publishSeries(anna)];
  await take(anna, festival, GRILL);
  await suspend(anna);
  expect(await take(anna, festival, GRILL, false)).toBe('declined');
  expect(await refusalOf(take(anna, festival, GRILL))).toBe('suspended');
  await anna.call(endSeries, { postId: series.id, ending: 'cancel' });
  expect((await datesOf(series)).filter(({ event }) => event.cancelled)).toHaveLength(4);
});
