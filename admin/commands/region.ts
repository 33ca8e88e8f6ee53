import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { Option, type Command } from 'commander';
import type { ListedMunicipality } from '@/domain/regions';
import { tidyLine } from '@/domain/text';
import { sortKey } from '@/domain/words';
import { readMinAppVersion, setMinAppVersion } from '@/functions/src/regions/minAppVersion';
import { saveRegion } from '@/functions/src/regions/saveRegion';
import { readDirectory } from '../directory/readDirectory';
import { selectByCanton, selectByNumbers } from '../directory/select';
import type { Terminal } from '../terminal';

interface ImportOptions {
  name: string;
  canton?: string;
  municipalities?: string;
  dryRun?: boolean;
}

async function readPlaces(
  file: string,
  { canton, municipalities }: ImportOptions,
): Promise<ListedMunicipality[]> {
  // npm runs scripts in the project's root, and says here where it was called.
  const directory = readDirectory(await readFile(resolve(process.env.INIT_CWD ?? '', file)));
  if (canton !== undefined) return selectByCanton(directory, canton);
  if (municipalities !== undefined)
    return selectByNumbers(directory, municipalities.split(/[,;\s]/));
  throw new Error('Choose the municipalities with --canton or --municipalities.');
}

function regionIdOf(name: string): string {
  const id = sortKey(name).replaceAll(' ', '-');
  if (!id) throw new Error("The region's name needs at least one letter.");
  return id;
}

export function addRegionCommands(program: Command, { print, connect }: Terminal): void {
  program
    .command('region')
    .description('set up the municipalities that Tilia serves')
    .command('import')
    .description('create a region, or update and extend the one of that name; safe to repeat')
    .argument('<file>', "swisstopo's directory of localities, as CSV")
    .requiredOption('--name <name>', "the region's name")
    .addOption(
      new Option('--canton <code>', 'a whole canton, such as UR').conflicts('municipalities'),
    )
    .option('--municipalities <numbers>', 'BFS numbers, such as 2421,2422')
    .option('--dry-run', 'only list them; needs no database')
    .action(async (file: string, options: ImportOptions) => {
      const named = { id: regionIdOf(options.name), name: tidyLine(options.name) };
      const places = await readPlaces(file, options);
      print(
        places
          .map(({ id, name, postalCodes }) => `${id}\t${name}\t${postalCodes.join(', ')}`)
          .join('\n'),
      );
      if (options.dryRun) return;
      await connect();
      const { municipalityIds } = await saveRegion(named, places);
      const minAppVersion = await readMinAppVersion();
      if (minAppVersion) await setMinAppVersion(minAppVersion);
      print(`The region ${named.name} has ${municipalityIds.length} municipalities.`);
    });
}
