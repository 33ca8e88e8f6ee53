import { services } from '@/lib/services';
import { FILE_MIGRATIONS } from './fileMigrations';

const FORMAT = 2;

interface Stored {
  format: number;
  /** The last of the migrations that the data has been through. Format 1 has had none. */
  lastStep?: string;
  data: unknown;
}

export function accountFolder(userId: string): string {
  return `accounts/${userId}`;
}

const newestStep = (): string | undefined => FILE_MIGRATIONS.at(-1)?.name;

function readWith<Data>(path: string, open: (stored: Stored) => unknown): Data | null {
  try {
    const stored = JSON.parse(services().device.files.read(path) ?? 'null') as Stored | null;
    return stored && stored.format <= FORMAT ? (open(stored) as Data) : null;
  } catch (error) {
    services().reportFault(error);
    return null;
  }
}

/** In today's shape, whichever release wrote it. Null when the file is missing or damaged. */
export function readStored<Data>(path: string): Data | null {
  const fileName = path.slice(path.lastIndexOf('/') + 1);
  return readWith(path, ({ lastStep, data }) =>
    FILE_MIGRATIONS.slice(FILE_MIGRATIONS.findIndex(({ name }) => name === lastStep) + 1)
      .flatMap(({ files }) => files[fileName] ?? [])
      .reduce((older, migrate) => migrate(older as never), data),
  );
}

/** For what can be fetched again: also null when the file would need a migration. */
export function readIfCurrent<Data>(path: string): Data | null {
  return readWith(path, ({ format, lastStep, data }) =>
    format === FORMAT && lastStep === newestStep() ? data : null,
  );
}

export function writeStored(path: string, data: unknown): Promise<void> {
  const stored: Stored = { format: FORMAT, lastStep: newestStep(), data };
  return services().device.files.write(path, JSON.stringify(stored));
}
