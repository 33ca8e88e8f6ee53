/** A browser starts with what its first screen needs, and loads the rest of the app afterwards. */
import { SECOND } from '@/domain/durations';

const RETRY_AFTER = 3 * SECOND;

let onWanted: () => void;

/** Until then, Firebase's script would only delay what can be shown without it. */
export const backendWanted = new Promise<void>((resolve) => (onWanted = resolve));

export function wantBackend(): void {
  onWanted();
}

/** Repeats an `import()` until its script arrives. A phone has all scripts already. */
export async function importWithRetry<Module>(load: () => Promise<Module>): Promise<Module> {
  try {
    return await load();
  } catch (error) {
    if (!(error instanceof Error) || error.name !== 'AsyncRequireError') throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_AFTER));
    return importWithRetry(load);
  }
}
