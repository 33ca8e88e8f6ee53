import type { Command } from 'commander';
import {
  countDocuments,
  markCurrentIfEmpty,
  migrate,
  pendingSteps,
} from '@/functions/src/migrations/migrate';
import { DATA_VERSION } from '@/functions/src/migrations/steps';
import type { Terminal } from '../terminal';

export function addMigrateCommand(program: Command, { print, connectAsIs }: Terminal): void {
  program
    .command('migrate')
    .description('bring the stored data up to date; safe to interrupt and to repeat')
    .option('--dry-run', 'only list the steps that are due')
    .action(async ({ dryRun }: { dryRun?: boolean }) => {
      await connectAsIs();
      await markCurrentIfEmpty();
      const steps = await pendingSteps();
      for (const step of steps) {
        for (const name of Object.keys(step.collections)) {
          print(`${step.name}: ${await countDocuments(name)} ${name} to check`);
        }
      }
      if (dryRun && steps.length > 0) return print('Nothing was changed.');
      await migrate({ now: Date.now, report: print });
      print(`The data is up to date, at version ${DATA_VERSION}.`);
    });
}
