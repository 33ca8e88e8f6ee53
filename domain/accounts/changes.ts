import { contract } from '../contract';
import { DAY } from '../durations';
import { homeInput, verifyCodeCall } from './signIn';

export const TIME_BETWEEN_MOVES = 30 * DAY;

export const moveHomeCall = contract('moveHome', homeInput.strict()).returning<void>();

/** The code is the one that `requestCode` sent to the new number. */
export const changeNumberCall = contract('changeNumber', verifyCodeCall.input).returning<void>();
