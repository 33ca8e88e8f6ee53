import { services } from '@/lib/services';

/** Raise it only together with a migration: drafts must open in every later release. */
const FORMAT = 1;

interface Stored<Data> {
  format: number;
  data: Data;
}

export function accountFolder(userId: string): string {
  return `accounts/${userId}`;
}

/** Null when the file is missing or damaged. */
export function readStored<Data>(path: string): Data | null {
  try {
    const stored = JSON.parse(services().device.files.read(path) ?? 'null') as Stored<Data> | null;
    return stored?.format === FORMAT ? stored.data : null;
  } catch (error) {
    services().reportFault(error);
    return null;
  }
}

export function writeStored<Data>(path: string, data: Data): Promise<void> {
  const stored: Stored<Data> = { format: FORMAT, data };
  return services().device.files.write(path, JSON.stringify(stored));
}
