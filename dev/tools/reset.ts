import { rm } from 'node:fs/promises';
import { requireFreePorts } from './prerequisites';
import { openSandbox } from './sandbox';
import { Problem, runScript } from './script';

runScript(async () => {
  const sandbox = openSandbox('dev');
  await requireFreePorts(sandbox, ['hub']).catch(() => {
    throw new Problem('Stop `npm run dev` first, or it saves its data again when it ends.');
  });
  await rm(sandbox.folder, { recursive: true });
  console.log('The data and pictures are gone. `npm run dev` starts with a fresh demo.');
});
