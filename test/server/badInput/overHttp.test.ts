import { pathOfCall } from '@/domain/contract';
import { createFunctions, ENDPOINTS } from '@/functions/src/createFunctions';
import { serveFunctions } from '../../support/http';
import { server } from '../../support/server';
import { changedPaths, DOCUMENTS, restoreSnapshot } from '../../support/snapshot';

const VALID_PATHS = {
  calendarFeed: [DOCUMENTS['feedKeys/user_beat'].key, 'agenda.ics'],
  websiteFeed: [DOCUMENTS['feedKeys/group_council'].key, 'en.html'],
  pages: ['privacy', 'de'],
};

const BAD_PARTS = ['', 'constructor', '__proto__', 'a/b', '..%2F', '%00', '%E0', 'x'.repeat(8000)];

const ofKind = (wanted) => ENDPOINTS.filter(({ kind }) => kind === wanted);

let origin;

beforeAll(async () => {
  origin = await serveFunctions(createFunctions(server.services));
});
beforeEach(restoreSnapshot);

async function answerAt(parts, request) {
  const response = await fetch([origin, ...parts].join('/'), request);
  return { status: response.status, text: await response.text() };
}

test.each(ofKind('call').map(pathOfCall))(
  '%s refuses what the SDK could not unpack',
  async (path) => {
    const headers = { 'Content-Type': 'application/json' };
    for (const data of ['{"id":{"@type":"x"}}', '['.repeat(40_000) + ']'.repeat(40_000)]) {
      const { text } = await answerAt([path], {
        method: 'POST',
        headers,
        body: `{"data":${data}}`,
      });
      expect(JSON.parse(text).error).toMatchObject({ details: { code: 'invalidInput' } });
    }
  },
);

describe.each(ofKind('http'))('$name', ({ name }) => {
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
