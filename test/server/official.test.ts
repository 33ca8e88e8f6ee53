import { DAY } from '@/domain/durations';
import { caseIdOf } from '@/domain/moderation/case';
import { blocks, notifications, posts } from '@/functions/src/core/collections';
import { saveGroup } from '@/functions/src/groups/saveGroup';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { reportsIn } from '@/functions/src/moderation/collections';
import { giveAllClear } from '@/functions/src/news/alerts';
import { foundGroup } from '../support/groups';
import { moderatorOf, report, targetOf } from '../support/moderation';
import { whoMay } from '../support/rules';
import { read, readAll, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, clerk, council;

beforeEach(async () => {
  village = await server.foundVillage();
  clerk = await village.resident('Sandra');
  council = await foundGroup(clerk, { kind: 'institution' });
  await setOfficial(council.id, village.balsthal.id);
});

function alert(fields) {
  const translation = { language: 'fr', title: 'Pas d’eau', body: '' };
  return publish(clerk, {
    title: 'No water',
    authorGroupId: council.id,
    alert: { endsAt: server.time + DAY, translation },
    ...fields,
  });
}

test('an alert and its all-clear reach every resident once, in their language', async () => {
  const anna = await village.resident('Anna');
  const luc = await village.resident('Luc', village.balsthal, { language: 'fr' });
  const max = await village.resident('Max', village.matzendorf);
  await blocks.of(anna.id).doc(clerk.id).set({ id: clerk.id });

  const post = await alert();
  expect(await server.pushesTo(luc)).toEqual(['Alerte\u00a0: Pas d’eau']);
  await Promise.all([1, 2].map(() => clerk.call(giveAllClear, { postId: post.id })));
  expect(await server.pushesTo(anna)).toEqual(['Alert: No water', 'All clear: No water']);
  const listed = await readAll(notifications.of(anna.id));
  expect(listed.map(({ category }) => category).sort()).toEqual(['alert', 'allClear']);
  expect(await server.pushesTo(max)).toEqual([]);
  expect(await refusalOf(anna.call(giveAllClear, { postId: post.id }))).toBe('forbidden');
});

test('an alert is announced again when its words or its end change, unless it is over', async () => {
  const luc = await village.resident('Luc', village.balsthal, { language: 'fr' });
  let post = await alert();
  async function pushesFor(fields) {
    const { length } = await server.pushesTo(luc);
    post = await publish(clerk, { ...post, ...fields, alert: { ...post.alert, ...fields.alert } });
    return (await server.pushesTo(luc)).slice(length);
  }
  const update = ['Alerte mise à jour\u00a0: Pas d’eau'];
  const translation = { ...post.alert.translation, body: 'Corrigé' };

  expect(await pushesFor({ body: 'Corrected' })).toEqual(update);
  expect(await server.pushesTo(clerk)).toContain('Alert updated: No water');
  expect(await pushesFor({ alert: { translation } })).toEqual(update);
  expect(await pushesFor({ alert: { endsAt: server.time + 2 * DAY } })).toEqual(update);
  expect(await pushesFor({ imageUrls: [server.uploadPicture(clerk)] })).toEqual([]);

  server.time += 3 * DAY;
  expect(await pushesFor({ body: 'It has ended' })).toEqual([]);
  expect(await pushesFor({ alert: { endsAt: server.time + DAY } })).toEqual(update);
  await clerk.call(giveAllClear, { postId: post.id });
  expect(await pushesFor({ body: 'Thank you' })).toEqual([]);
});

test('only an official group alerts, only its own municipality, and not for ever', async () => {
  const club = await foundGroup(clerk);
  for (const fields of [
    { authorGroupId: null },
    { authorGroupId: club.id },
    { municipalityId: village.matzendorf.id },
    { visibility: 'groups' },
  ]) {
    expect(await refusalOf(alert(fields))).toBe('notOfficial');
  }
  expect(await refusalOf(alert({ alert: { endsAt: server.time + 31 * DAY } }))).toBe(
    'alertTooLong',
  );
});

test('nobody gives themselves the seal, and it goes when the operator takes it back', async () => {
  const officialFor = village.balsthal.id;
  const club = await foundGroup(clerk);
  expect(await refusalOf(clerk.call(saveGroup, { ...club, officialFor }))).toBe('invalidInput');
  expect(
    await whoMay({ clerk }, (db) => db.doc(`groups/${club.id}`).update({ officialFor })),
  ).toEqual([]);

  const { id } = await alert();
  const seal = async () => (await read(posts().doc(id))).authorGroup.officialFor;
  expect(await seal()).toBe(officialFor);
  await setOfficial(council.id, null);
  await server.runJobs();
  expect(await seal()).toBeNull();
});

test('each report on an alert notifies the moderators, and shows them both its texts', async () => {
  const moderator = await moderatorOf(village, 'Marco', village.balsthal);
  const target = targetOf('post', await alert());
  for (const name of ['Anna', 'Beat']) await report(await village.resident(name), target);
  const pushes = await server.pushesTo(moderator);
  expect(pushes.filter((title) => title === 'An alert was reported')).toHaveLength(2);
  const [{ evidence }] = await readAll(reportsIn(caseIdOf(target)));
  expect(evidence).toMatchObject({ title: 'No water', body: expect.stringContaining('Pas d’eau') });
});
