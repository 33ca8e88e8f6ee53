import type { RepeatInput } from './calls';
import { repeatedDay } from './rhythm';

const USUAL_MONTHS = 3;

/** The form and the call have these in the same shape. */
export interface SeriesForm {
  repeat: RepeatInput | null;
  andFollowing: boolean;
}

export const SINGLE_DATE: SeriesForm = { repeat: null, andFollowing: false };

export function usualRepeat(first: number): RepeatInput {
  return { rhythm: 'weekly', until: repeatedDay(first, 'monthly', USUAL_MONTHS) };
}
