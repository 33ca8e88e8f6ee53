import { attempt } from '@/lib/failures';
import { confirm, type Question } from '@/lib/stores/dialog';
import { useOneAtATime } from './useOneAtATime';

export interface ServerAction<Args extends unknown[]> {
  /** Tells whether it worked. If not, the person has been told why. */
  run: (...args: Args) => Promise<boolean>;
  busy: boolean;
}

/** For a button that waits for the server, after the question if there is one. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  question?: Question,
): ServerAction<Args> {
  const { busy, unlessBusy } = useOneAtATime();
  async function run(...args: Args): Promise<boolean> {
    if (question && !(await confirm(question))) return false;
    return (await unlessBusy(() => attempt(() => action(...args)))) ?? false;
  }
  return { run, busy };
}
