import { once } from 'node:events';

import express from 'express';

import { changedPaths, DOCUMENTS, restoreSnapshot } from '../../support/snapshot';
import { deployedWith } from './deployed';

const VALID_PATHS = {
  calendarFeed: [DOCUMENTS['feedKeys/user_beat'].key, 'agenda.ics'],
  websiteFeed: [DOCUMENTS['feedKeys/group_council'].key, 'en.html'],
};

const BAD_PARTS = ['', 'constructor', '__proto__', 'a/b', '..%2F', '%00', '%E0', 'x'.repeat(8000)];

const FUNCTIONS = [...deployedWith('httpsTrigger'), ...deployedWith('callableTrigger')];

let listener;

beforeAll(() => {
  const app = express().use(express.json());
  FUNCTIONS.forEach(([name, deployed]) => app.use(`/${name}`, deployed));
  listener = app.listen(0, '127.0.0.1');
  return once(listener, 'listening');
});
beforeEach(restoreSnapshot);
afterAll(() => listener.close().closeAllConnections());

async function answerAt(parts, request) {
  const response = await fetch(
    `http://127.0.0.1:${listener.address().port}/${parts.join('/')}`,
    request,
  );
  return { status: response.status, text: await response.text() };
}

test.each(deployedWith('callableTrigger'))(
  '%s refuses what the SDK could not unpack',
  async (name) => {
    const headers = { 'Content-Type': 'application/json' };
    for (const data of ['{"id":{"@type":"x"}}', '['.repeat(40_000) + ']'.repeat(40_000)]) {
      const { text } = await answerAt([name], {
        method: 'POST',
        headers,
        body: `{"data":${data}}`,
      });
      expect(JSON.parse(text).error).toMatchObject({ details: { code: 'invalidInput' } });
    }
  },
);

describe.each(deployedWith('httpsTrigger'))('%s', (name) => {
  const ask = (parts, request?) => answerAt([name, ...parts], request);

  test('has an example in VALID_PATHS, and answers each change to it with a plain 404', async () => {
    const valid = VALID_PATHS[name];
    expect(await ask(valid)).toMatchObject({ status: 200 });

    const ofOthers = Object.values(VALID_PATHS).filter((parts) => parts !== valid);
    for (const bad of [...BAD_PARTS, ...ofOthers.flat()]) {
      for (const index of valid.keys()) {
        expect(await ask(valid.with(index, bad))).toEqual({ status: 404, text: '' });
      }
    }
    expect(changedPaths()).toEqual([]);
  });

  test('takes nothing from a query, a header or a body', async () => {
    const valid = VALID_PATHS[name];
    const withQuery = valid.with(-1, `${valid.at(-1)}?key[a][b]=<script>&constructor=%E0`);
    const headers = { 'If-None-Match': '"'.repeat(4000) };
    const answer = await ask(withQuery, { method: 'POST', headers, body: '{"ownerId":' });
    expect(answer).toEqual(await ask(valid));
    expect(changedPaths()).toEqual([]);
  });
});
