import { Command } from 'commander';

import { isDataCurrent } from '@/functions/src/migrations/migrate';
import { addAccountCommands } from './commands/account';
import { addDoctorCommand } from './commands/doctor';
import { addAppCommands } from './commands/app';
import { addGroupCommands } from './commands/group';
import { addMigrateCommand } from './commands/migrate';
import { addModeratorCommands } from './commands/moderator';
import { addRegionCommands } from './commands/region';
import { addWordCommands } from './commands/words';
import { connect, type Project } from './connect';
import type { Terminal } from './terminal';

async function requireCurrentData(): Promise<void> {
  if (await isDataCurrent()) return;
  throw new Error('The data is of an earlier release. First run `npm run admin -- migrate`.');
}

export function createProgram(print: Terminal['print']): Command {
  const program = new Command('npm run admin --')
    .description("Runs Tilia's regions: their municipalities, moderators, groups and accounts.")
    .option('--project <id>', 'the Firebase project; without it, the emulator of `npm run dev`')
    .configureHelp({ showGlobalOptions: true })
    .showHelpAfterError();
  const connectAsIs = (): Promise<Project> => connect(program.opts<{ project?: string }>().project);
  const terminal = { print, connectAsIs, connect: () => connectAsIs().then(requireCurrentData) };
  addRegionCommands(program, terminal);
  addModeratorCommands(program, terminal);
  addWordCommands(program, terminal);
  addGroupCommands(program, terminal);
  addAccountCommands(program, terminal);
  addAppCommands(program, terminal);
  addMigrateCommand(program, terminal);
  addDoctorCommand(program, terminal);
  return program;
}
