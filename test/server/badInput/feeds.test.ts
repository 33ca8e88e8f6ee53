import { once } from 'node:events';

import express from 'express';

import { ENDPOINTS } from '@/functions/src/createFunctions';

import { server } from '../../support/server';
import { changedPaths, DOCUMENTS, restoreSnapshot } from '../../support/snapshot';

const HTTP_FUNCTIONS = ENDPOINTS.map(({ name, deploy }) => [name, deploy(server.services)]).filter(
  ([, deployed]) => deployed.__endpoint.httpsTrigger,
);

const VALID_PATHS = {
  calendarFeed: [DOCUMENTS['feedKeys/user_beat'].key, 'agenda.ics'],
  websiteFeed: [DOCUMENTS['feedKeys/group_council'].key, 'en.html'],
};

const BAD_PARTS = ['', 'constructor', '__proto__', 'a/b', '..%2F', '%00', '%E0', 'x'.repeat(8000)];

describe.each(HTTP_FUNCTIONS)('%s', (name, deployed) => {
  let listener;

  beforeAll(() => {
    listener = express().use(deployed).listen(0, '127.0.0.1');
    return once(listener, 'listening');
  });
  beforeEach(restoreSnapshot);
  afterAll(() => listener.close().closeAllConnections());

  async function ask(parts, request?) {
    const url = `http://127.0.0.1:${listener.address().port}/${parts.join('/')}`;
    const response = await fetch(url, request);
    return { status: response.status, text: await response.text() };
  }

  test('has an example in VALID_PATHS, and answers each change to it with a plain 404', async () => {
    const valid = VALID_PATHS[name];
    expect(await ask(valid)).toMatchObject({ status: 200 });

    const ofOthers = Object.values(VALID_PATHS).filter((parts) => parts !== valid);
    for (const bad of [...BAD_PARTS, ...ofOthers.flat()]) {
      for (const index of valid.keys()) {
        expect(await ask(valid.with(index, bad))).toEqual({ status: 404, text: 'Not Found' });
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
