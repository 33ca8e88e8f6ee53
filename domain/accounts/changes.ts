import { contract } from '../contract';
import { DAY } from '../durations';
import { homeInput, numberProof } from './signIn';
import type { User } from './user';

const TIME_BETWEEN_MOVES = 30 * DAY;

/** From when on the person may move to another municipality. */
export function nextMoveAt({ movedAt = 0 }: User): number {
  return movedAt + TIME_BETWEEN_MOVES;
}

export const moveHomeCall = contract('moveHome', homeInput.strict()).returning<void>();

/** The code is the one that `requestCode` sent to the new number. */
export const changeNumberCall = contract('changeNumber', numberProof).returning<void>();
