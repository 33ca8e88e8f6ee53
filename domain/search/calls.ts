import * as z from 'zod';

import { contract } from '../contract';
import { line } from '../fields';
import type { Group } from '../groups/group';
import type { Post } from '../posts/post';

/** `candidates` are the newest that have the longest typed word; the results are among them. */
export const SEARCH_LIMITS = { query: 100, candidates: 40, groups: 10 };

export interface SearchResults {
  groups: Group[];
  posts: Post[];
}

export const searchCall = contract(
  'search',
  z.strictObject({ query: line(SEARCH_LIMITS.query) }),
).returning<SearchResults>();
