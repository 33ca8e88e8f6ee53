import type { FollowingInput, RepeatInput } from './calls';
import { repeatedDay } from './rhythm';
import { furthestDay } from './series';

const USUAL_MONTHS = 3;

/** The form and the call have these in the same shape. */
export interface SeriesForm {
  repeat: RepeatInput | null;
  andFollowing: boolean;
  following: FollowingInput | null;
}

export const SINGLE_DATE: SeriesForm = { repeat: null, andFollowing: false, following: null };

export function usualRepeat(first: number): RepeatInput {
  return { rhythm: 'weekly', until: repeatedDay(first, 'monthly', USUAL_MONTHS) };
}

/** The new last day to suggest for a series that runs until `last`. */
export function usualProlonging(last: number, now: number): number {
  return Math.min(usualRepeat(last).until, furthestDay(now));
}
