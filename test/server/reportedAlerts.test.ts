import { DAY, MINUTE } from '@/domain/durations';
import { cases } from '@/functions/src/cases/collections';
import { posts } from '@/functions/src/core/collections';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { objectToDecision } from '@/functions/src/moderation/objectToDecision';
import { previewTarget } from '@/functions/src/moderation/previewTarget';
import { savePost } from '@/functions/src/posts/savePost';
import { admit, foundGroup } from '../support/groups';
import {
  hide,
  moderatorOf,
  report,
  reportAll,
  targetOf,
  threeNeighbours,
} from '../support/moderation';
import { whoMay } from '../support/rules';
import { read, readAll, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, clerk, council, marco, alert, target;

beforeEach(async () => {
  village = await server.foundVillage();
  [clerk, marco] = await Promise.all([village.resident('Sandra'), moderatorOf(village, 'Marco')]);
  council = await foundGroup(clerk, { kind: 'institution' });
  await setOfficial(council.id, village.balsthal.id);
  alert = await publish(clerk, {
    title: 'Gas leak',
    authorGroupId: council.id,
    alert: { endsAt: server.time + DAY },
  });
  target = targetOf('post', alert);
});

test('three reports leave an alert in force up, and put it first in the queue', async () => {
  const reporters = await threeNeighbours(village);
  await reportAll(reporters, target);
  expect((await read(posts().doc(alert.id))).status).toBe('published');

  server.time += MINUTE;
  await report(reporters[0], targetOf('user', clerk));
  const queue = await readAll(cases().orderBy('rank', 'desc'));
  expect(queue).toMatchObject([
    { isAlert: true, group: { name: council.name } },
    { isAlert: false },
  ]);
});

test('when a moderator hides it, every editor is told, can open it and can object', async () => {
  const [editor, member] = await Promise.all(['Eva', 'Max'].map((name) => village.resident(name)));
  await admit(clerk, council.id, editor, 'editor');
  await admit(clerk, council.id, member);
  await hide(marco, target);

  const news = 'A moderator has hidden your post';
  for (const person of [clerk, editor]) expect(await server.pushesTo(person)).toContain(news);
  expect(await server.pushesTo(member)).not.toContain(news);
  const open = (db) => db.doc(`posts/${alert.id}`).get();
  expect(await whoMay({ clerk, editor, member }, open)).toEqual(['clerk', 'editor']);
  expect(await editor.call(savePost, { ...alert, body: 'Corrected' })).toMatchObject({
    hidden: true,
  });

  const object = (person) => person.call(objectToDecision, { ...target, objection: 'It is real' });
  expect(await refusalOf(object(member))).toBe('notFound');
  expect(await refusalOf(object(editor))).toBe('not refused');
});

test('its evidence keeps its two languages apart', async () => {
  const translation = { language: 'fr', title: 'Fuite de gaz', body: 'Restez dedans.' };
  const { endsAt } = alert.alert;
  await clerk.call(savePost, { ...alert, body: 'Stay inside.', alert: { endsAt, translation } });
  const { evidence } = await marco.call(previewTarget, target);
  expect(evidence.body).toBe('Stay inside.\n\nFuite de gaz\nRestez dedans.');
});
