import { Command } from 'commander';

import { addAccountCommands } from './commands/account';
import { addGroupCommands } from './commands/group';
import { addModeratorCommands } from './commands/moderator';
import { addRegionCommands } from './commands/region';
import { connect } from './connect';
import type { Terminal } from './terminal';

export function createProgram(print: Terminal['print']): Command {
  const program = new Command('npm run admin --')
    .description("Runs Tilia's regions: their municipalities, moderators, groups and accounts.")
    .option('--project <id>', 'the Firebase project; without it, the emulator of `npm run dev`')
    .configureHelp({ showGlobalOptions: true })
    .showHelpAfterError();
  const terminal = { print, connect: () => connect(program.opts<{ project?: string }>().project) };
  addRegionCommands(program, terminal);
  addModeratorCommands(program, terminal);
  addGroupCommands(program, terminal);
  addAccountCommands(program, terminal);
  return program;
}
