import type { Command } from 'commander';
import { isOlderVersion, isVersion } from '@/domain/appVersion';
import { readMinAppVersion, setMinAppVersion } from '@/functions/src/regions/minAppVersion';
import { version as newest } from '@/package.json';
import type { Terminal } from '../terminal';

function checked(version: string): string {
  if (!isVersion(version)) throw new Error(`A version has three numbers, such as ${newest}.`);
  if (isOlderVersion(newest, version)) {
    throw new Error(
      `This release is ${newest}, so a minimum of ${version} would lock everyone out.`,
    );
  }
  return version;
}

export function addAppCommands(program: Command, { print, connect }: Terminal): void {
  program
    .command('app')
    .description("manage the app on residents' phones")
    .hook('preAction', connect)
    .command('min-version')
    .description('show or set the version below which the app asks to be updated')
    .argument('[version]', 'one that both stores offer by now')
    .action(async (version?: string) => {
      if (version !== undefined) await setMinAppVersion(checked(version));
      const minimum = await readMinAppVersion();
      print(minimum ? `Apps older than ${minimum} ask to be updated.` : 'No region has a minimum.');
    });
}
