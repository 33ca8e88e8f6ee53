import type { Command } from 'commander';

import {
  appointModerator,
  dismissModerator,
  whoModerates,
} from '@/functions/src/moderation/moderators';

import { nameOfMunicipality, userIdWith } from '../lookUp';
import type { Terminal } from '../terminal';

const ACTIONS = [
  { name: 'appoint', change: appointModerator, outcome: 'now moderates' },
  { name: 'dismiss', change: dismissModerator, outcome: 'no longer moderates' },
];

const FALLBACKS = {
  region: "Its cases go to the region's other moderators.",
  nobody: 'Nor has its region, so its cases wait until you appoint one.',
};

export function addModeratorCommands(program: Command, { print, connect }: Terminal): void {
  const moderator = program
    .command('moderator')
    .description("appoint or dismiss a municipality's moderators")
    .hook('preAction', connect);
  for (const { name, change, outcome } of ACTIONS) {
    moderator
      .command(name)
      .description(`${name} the resident with that number`)
      .argument('<phone>')
      .requiredOption('--municipality <number>', 'its BFS number')
      .action(async (phone: string, { municipality }: { municipality: string }) => {
        const place = await nameOfMunicipality(municipality);
        await change(await userIdWith(phone), municipality);
        print(`${phone} ${outcome} ${place}.`);
        const moderatedBy = await whoModerates(municipality);
        if (moderatedBy !== 'municipality')
          print(`${place} has no moderator now. ${FALLBACKS[moderatedBy]}`);
      });
  }
}
