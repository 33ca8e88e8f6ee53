import { chunksOf, MAX_ALTERNATIVES } from '@/domain/chunks';

/** Firestore's limit for one query, which the emulator does not check. */
const MAX_FILTERS_AND_SORTS = 100;

/** Two sorts and the parent path. */
const FIXED_PARTS = 3;

/**
 * Splits audiences over as few queries as will do. Each audience, with each value of an `in`, is an
 * alternative, and each alternative repeats all the filters.
 */
export function audienceChunks(
  audiences: string[],
  otherFilters: [field: string, operator: string, value: unknown][],
): string[][] {
  const fitting = (MAX_FILTERS_AND_SORTS - FIXED_PARTS) / (otherFilters.length + 1);
  const perAudience = otherFilters.reduce(
    (count, [, operator, values]) => count * (operator === 'in' ? (values as unknown[]).length : 1),
    1,
  );
  return chunksOf(audiences, Math.floor(Math.min(MAX_ALTERNATIVES, fitting) / perAudience));
}
