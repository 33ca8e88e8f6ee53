import type { Command } from 'commander';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { nameOwner } from '@/functions/src/groups/succession';
import { groupCalled, nameOfMunicipality, userIdWith } from '../lookUp';
import type { Terminal } from '../terminal';

export function addGroupCommands(program: Command, { print, connect }: Terminal): void {
  const parent = program
    .command('group')
    .description("name a group's owner, or make it official")
    .hook('preAction', connect);
  const command = (name: string): Command =>
    parent.command(name).argument('<group>', 'its name or id');

  command('owner')
    .description('make the resident with that number an owner, which also thaws a frozen group')
    .argument('<phone>')
    .action(async (nameOrId: string, phone: string) => {
      const { id, name } = await groupCalled(nameOrId);
      await nameOwner(id, await userIdWith(phone), Date.now());
      print(`${phone} is an owner of ${name}.`);
    });

  command('official')
    .description('give it the seal, alerts and waste days of a municipality')
    .requiredOption('--municipality <number>', 'its BFS number')
    .action(async (nameOrId: string, { municipality }: { municipality: string }) => {
      const [{ id, name }, place] = await Promise.all([
        groupCalled(nameOrId),
        nameOfMunicipality(municipality),
      ]);
      await setOfficial(id, municipality);
      print(`${name} is official for ${place}.`);
    });

  command('unofficial')
    .description('take that back')
    .action(async (nameOrId: string) => {
      const { id, name } = await groupCalled(nameOrId);
      await setOfficial(id, null);
      print(`${name} is not official.`);
    });
}
