import { createProgram } from '@/admin/program';
import { projectId } from './server';

/** Runs `npm run admin` on this test file's project, and returns what it printed. */
export async function runAdmin(...args) {
  const printed = [];
  const program = createProgram((line) => printed.push(line));
  await program.parseAsync([...args, '--project', projectId], { from: 'user' });
  return printed.join('\n');
}
