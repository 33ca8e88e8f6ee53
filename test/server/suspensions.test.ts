import { acting, signUp } from '@/dev/demo/resident';
import { DAY } from '@/domain/durations';
import { verifyCode } from '@/functions/src/accounts/signIn';
import { cases } from '@/functions/src/cases/collections';
import { openChat } from '@/functions/src/chat/openChat';
import { blocks } from '@/functions/src/core/collections';
import { digest } from '@/functions/src/core/secrets';
import { formerNumbers, reports } from '@/functions/src/moderation/collections';
import { objectToDecision } from '@/functions/src/moderation/objectToDecision';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { endSeries } from '@/functions/src/series/endSeries';
import { proofOf, visitor } from '../support/accounts';
import { dismiss, hide, moderatorOf, report, reportAll, targetOf } from '../support/moderation';
import { datesOf, publishSeries } from '../support/series';
import { read, refusalOf, server } from '../support/server';
import { GRILL, publishFestival, take } from '../support/shifts';
import { publish } from '../support/village';

let village, anna, marco;

beforeEach(async () => {
  village = await server.foundVillage();
  [anna, marco] = await Promise.all([village.resident('Anna'), moderatorOf(village, 'Marco')]);
});

async function suspend(person) {
  await hide(marco, targetOf('user', person));
}

async function leave(person) {
  await person.call(deleteAccount, {});
  await server.runJobs();
}

const startAfresh = (person) => leave(person).then(() => signUpWithNumberOf(person));
const block = ({ id }) => blocks.of(marco.id).doc(id).set({ id, createdAt: server.time });
const writingToMarco = (person) => refusalOf(person.call(openChat, { userId: marco.id }));

async function signUpWithNumberOf({ phone }, after = DAY) {
  server.time += after;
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
  await leave(anna);
  for (const lasting of [formerNumbers(), reports()]) {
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

test('a copy of the database alone tests no number', async () => {
  await suspend(anna);
  await leave(anna);
  server.services.digestKey = () => 'a guess';
  expect(await refusalOf(publish(await signUpWithNumberOf(anna)))).toBe('not refused');
});

test.each([
  ['after deleting the account', leave],
  ['before the deletion’s jobs have run', (person) => person.call(deleteAccount, {})],
])('a block follows the number to someone who signs up %s', async (_, deletion) => {
  await block(anna);
  await deletion(anna);
  const hanna = await signUpWithNumberOf(anna);
  await server.runJobs();
  expect(await writingToMarco(hanna)).toBe('takesNoMessages');
});

test('a year after the deletion, a number is free of suspension and blocks', async () => {
  await Promise.all([block(anna), suspend(anna)]);
  await leave(anna);
  expect(await writingToMarco(await signUpWithNumberOf(anna, 365 * DAY))).toBe('not refused');
});

test('an open case outlasts the account, and its suspension meets the number’s next account', async () => {
  await report(marco, targetOf('user', anna));
  await leave(anna);
  server.time += 27 * DAY;
  await server.runJobs();
  await suspend(anna);
  expect(await refusalOf(publish(await signUpWithNumberOf(anna)))).toBe('suspended');
  await server.runJobs();
  expect((await cases().doc(`user_${anna.id}`).get()).exists).toBe(false);
});

test('so it does if that account is there already, and if only a post was reported', async () => {
  await report(marco, targetOf('post', await publish(anna)));
  const hanna = await startAfresh(anna);
  expect(await refusalOf(publish(hanna))).toBe('not refused');
  await suspend(anna);
  expect(await refusalOf(publish(hanna))).toBe('suspended');
});

describe('a number that passes to another name while its account lives on', () => {
  async function takeOver({ phone }) {
    server.time += DAY;
    const details = {
      firstName: 'Hanna',
      lastName: 'Neu',
      postalCode: village.balsthal.postalCodes[0],
    };
    const { account } = await visitor.call(verifyCode, {
      ...(await proofOf(phone, details)),
      takeOver: true,
    });
    return acting({ id: account.user.id, sessionId: account.sessionId }, server.services);
  }

  test('takes its suspension and its blocks along', async () => {
    await Promise.all([block(anna), suspend(anna)]);
    const hanna = await takeOver(anna);
    expect(await writingToMarco(hanna)).toBe('suspended');
    await dismiss(marco, targetOf('user', hanna));
    expect(await writingToMarco(hanna)).toBe('takesNoMessages');
  });

  test('is not hit by what the old account does later', async () => {
    const hanna = await takeOver(anna);
    await suspend(anna);
    expect(await refusalOf(publish(anna))).toBe('suspended');
    expect(await refusalOf(publish(hanna))).toBe('not refused');
  });

  test('counts once towards the three reports that hide a post', async () => {
    const hanna = await takeOver(anna);
    const post = await publish(await village.resident('Paul'));
    await reportAll([anna, hanna, marco], targetOf('post', post));
    expect(await read(cases().doc(`post_${post.id}`))).toMatchObject({
      reportCount: 3,
      hiddenBy: null,
    });
  });
});
