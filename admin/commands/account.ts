import type { Command } from 'commander';
import { signUpDetails } from '@/domain/accounts/signIn';
import { fullName } from '@/domain/accounts/user';
import { restoreAccess } from '@/functions/src/accounts/numbers';
import { endAllSessions } from '@/functions/src/accounts/sessions';
import { parseOrRefuse } from '@/functions/src/core/failures';
import { correctName } from '@/functions/src/people/correctName';
import { internationalNumber } from '@/functions/src/people/phoneNumbers';
import { closeAccount } from '@/functions/src/privacy/deleteAccount';
import { gatherExport } from '@/functions/src/privacy/exportData';
import { userIdOf } from '../lookUp';
import type { Terminal } from '../terminal';

const names = signUpDetails.pick({ firstName: true, lastName: true });

export function addAccountCommands(program: Command, { print, connect }: Terminal): void {
  const parent = program
    .command('account')
    .description("act on a resident's request")
    .hook('preAction', connect);
  const command = (name: string): Command =>
    parent.command(name).argument('<person>', 'mobile number, full name or id');

  command('rename')
    .description('correct the name')
    .argument('<first-name>')
    .argument('<last-name>')
    .action(async (person: string, firstName: string, lastName: string) => {
      const name = parseOrRefuse(names, { firstName, lastName });
      await correctName(await userIdOf(person), name);
      print(`${person} is now ${fullName(name)}.`);
    });

  command('sign-out')
    .description('sign all their devices out')
    .action(async (person: string) => {
      await endAllSessions(await userIdOf(person));
      print(`${person} is signed out on every device.`);
    });

  command('set-number')
    .description('let them in again with this number, even if another account has it')
    .argument('<phone>')
    .requiredOption('--yes', 'confirms that you have checked who is asking')
    .action(async (person: string, phone: string) => {
      await restoreAccess(await userIdOf(person), internationalNumber(phone).number, Date.now());
      print(`${person} is signed out on every device, and can sign in with ${phone}.`);
    });

  command('export')
    .description('print everything held about them, as JSON')
    .action(async (person: string) =>
      print(JSON.stringify(await gatherExport(await userIdOf(person)), null, 2)),
    );

  command('delete')
    .description('delete the account, for good')
    .option('--with-posts', 'also delete their posts and comments')
    .requiredOption('--yes', 'confirms that this cannot be undone')
    .action(async (person: string, { withPosts = false }: { withPosts?: boolean }) => {
      await closeAccount(await userIdOf(person), withPosts, Date.now());
      print(`The account of ${person} is deleted. The server is erasing its data.`);
    });
}
