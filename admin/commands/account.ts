import type { Command } from 'commander';
import { signUpDetails } from '@/domain/accounts/signIn';
import { fullName } from '@/domain/accounts/user';
import { parseOrRefuse } from '@/functions/src/core/failures';
import { correctName } from '@/functions/src/people/correctName';
import { closeAccount } from '@/functions/src/privacy/deleteAccount';
import { gatherExport } from '@/functions/src/privacy/exportData';
import { userIdWith } from '../lookUp';
import type { Terminal } from '../terminal';

const names = signUpDetails.pick({ firstName: true, lastName: true });

export function addAccountCommands(program: Command, { print, connect }: Terminal): void {
  const parent = program
    .command('account')
    .description("act on a resident's request")
    .hook('preAction', connect);
  const command = (name: string): Command => parent.command(name).argument('<phone>');

  command('rename')
    .description('correct the name')
    .argument('<first-name>')
    .argument('<last-name>')
    .action(async (phone: string, firstName: string, lastName: string) => {
      const name = parseOrRefuse(names, { firstName, lastName });
      await correctName(await userIdWith(phone), name);
      print(`${phone} is now ${fullName(name)}.`);
    });

  command('export')
    .description('print everything held about them, as JSON')
    .action(async (phone: string) =>
      print(JSON.stringify(await gatherExport(await userIdWith(phone)), null, 2)),
    );

  command('delete')
    .description('delete the account, for good')
    .option('--with-posts', 'also delete their posts and comments')
    .requiredOption('--yes', 'confirms that this cannot be undone')
    .action(async (phone: string, { withPosts = false }: { withPosts?: boolean }) => {
      await closeAccount(await userIdWith(phone), withPosts, Date.now());
      print(`The account of ${phone} is deleted. The server is erasing its data.`);
    });
}
