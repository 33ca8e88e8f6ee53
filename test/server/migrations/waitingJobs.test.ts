import { DAY } from '@/domain/durations';
import { recordMessage } from '@/functions/src/chat/recordMessage';
import { jobs } from '@/functions/src/core/jobs';
import { readDatabase, RELEASE_1_1 } from '../../support/fixtures';
import { readAll, server } from '../../support/server';

test('every kind of job that release 1.1 left waiting runs to its end', async () => {
  await RELEASE_1_1.restore();
  await recordMessage('unrecorded', server.services);
  expect(await server.pushesTo({ id: 'anna' })).toEqual(
    expect.arrayContaining(['Warnung: Glatteis', 'Claudia Meister']),
  );

  server.time += 1000 * DAY;
  await server.runJobs();
  expect(await readAll(jobs())).toEqual([]);
  const erased = /\b(erika|fritz|gina|hans|ida|jakob)["/]|"authorName":"\w+ Weg"/;
  // The titles that they left spell their first names, and stay searchable.
  const documents = Object.entries(await readDatabase()).filter(
    ([path]) => !path.startsWith('searchEntries/'),
  );
  expect(documents.filter((document) => erased.test(JSON.stringify(document)))).toEqual([]);
});
