/** It opens no page. It is here because this suite has the Functions emulator running. */
import { createProgram } from '@/admin/program';
import { originOf } from '@/dev/addresses';
import { DEV_PROJECT } from '@/dev/ports';
import { runDueJobs } from '@/dev/tools/backend';
import { CLOUD_FUNCTIONS } from '@/functions/src/createFunctions';
import { expect, test } from './support/test';

test('the doctor hears from every emulated function, trigger and schedule', async () => {
  process.env.TILIA_FUNCTIONS_EMULATOR_HOST = new URL(originOf('functions')).host;
  await runDueJobs();
  const printed = [];
  await createProgram((line) => printed.push(line))
    .parseAsync(['doctor', '--project', DEV_PROJECT], { from: 'user' })
    // Other tests leave villages without moderators.
    .catch(() => {});
  expect(printed.slice(0, CLOUD_FUNCTIONS.length)).toEqual(
    CLOUD_FUNCTIONS.map(({ name }) => expect.stringMatching(`^ok +${name}:`)),
  );
});
