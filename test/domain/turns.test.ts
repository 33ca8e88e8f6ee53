import { setImmediate } from 'node:timers/promises';
import { Turns } from '@/dev/tools/gate/turns';

const named = (path) => JSON.stringify(`projects/demo/databases/(default)/documents/${path}`);
const write = (path) => ['write', named(path)];
const watch = (path) => ['listen', named(path)];
const query = (collectionId) => ['listen', JSON.stringify({ from: [{ collectionId }] })];

/** Returns a way to end each request that has been sent so far. */
async function arrive(...requests) {
  const turns = new Turns();
  const sent = [];
  for (const request of requests) {
    const send = () => new Promise((answer, fail) => sent.push({ answer, fail }));
    turns.take(...request, send).catch(() => {});
  }
  await setImmediate();
  return sent;
}

test.each([
  ['a query waits for a write to its collection', write('users/a/blocks/b'), query('blocks')],
  ['a write waits for a query of its collection', query('posts'), write('posts/a')],
  ['a document’s listener waits for its creation', write('ownAnswers/a'), watch('ownAnswers/a')],
])('%s, also if that fails', async (_, ...requests) => {
  const sent = await arrive(...requests);
  expect(sent).toHaveLength(1);
  sent[0].fail();
  await expect.poll(() => sent).toHaveLength(2);
});

test('a write to a watched document overlaps with nothing', async () => {
  const sent = await arrive(watch('ownAnswers/a'), write('ownAnswers/a'), write('posts/a'));
  for (const count of [1, 2, 3]) {
    expect(sent).toHaveLength(count);
    sent.at(-1).answer();
    await setImmediate();
  }
});

test('other requests do not wait for each other', async () => {
  const sent = await arrive(write('users/a'), write('users/a'), query('posts'), watch('posts/a'));
  expect(sent).toHaveLength(4);
});
