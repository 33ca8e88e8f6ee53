import { createProgram } from '@/admin/program';
import { projectId } from './server';

/** Runs `npm run admin` on this test file's project. Returns what it printed, as a failure does too. */
export async function runAdmin(...args) {
  const printed = [];
  await createProgram((line) => printed.push(line))
    .parseAsync([...args, '--project', projectId], { from: 'user' })
    .catch((error) => {
      throw Object.assign(error, { printed: printed.join('\n') });
    });
  return printed.join('\n');
}
