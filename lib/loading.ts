/** A browser starts with what its first screen needs, and loads the rest of the app afterwards. */
import { SECOND } from '@/domain/durations';

const RETRY_AFTER = 3 * SECOND;

let onFirstScreen: () => void;

export const firstScreenDrawn = new Promise<void>((resolve) => (onFirstScreen = resolve));

export function noteFirstScreen(): void {
  onFirstScreen();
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
