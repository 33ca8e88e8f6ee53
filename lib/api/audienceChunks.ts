import { chunksOf } from '@/domain/chunks';

// Firestore's limits for one query. The emulator checks only the first.
export const MAX_ALTERNATIVES = 30;
const MAX_FILTERS_AND_SORTS = 100;

/** Two sorts and the parent path. */
const FIXED_PARTS = 3;

/** Splits audiences over as few queries as will do. Each audience repeats the other filters. */
export function audienceChunks(audiences: string[], otherFilters: number): string[][] {
  const fitting = Math.floor((MAX_FILTERS_AND_SORTS - FIXED_PARTS) / (otherFilters + 1));
  return chunksOf(audiences, Math.min(MAX_ALTERNATIVES, fitting));
}
