import * as z from 'zod';
import type { Profile } from '../accounts/user';
import { contract } from '../contract';
import { id, line } from '../fields';
import type { Group } from '../groups/group';
import type { Post } from '../posts/post';
import type { Pickup } from '../waste/zone';

/** `posts` and `names` are the sizes of a page. Groups and people each have their own. */
export const SEARCH_LIMITS = { query: 100, posts: 40, names: 10 };

const entryId = z.string().regex(/^\d{1,16}:[\w-]{1,128}$/);
const postsCursor = z.strictObject({
  among: z.enum(['title', 'text']),
  afterId: entryId.nullish(),
});

/** Where each kind of result goes on. Null for a kind that has no more. */
const searchCursor = z.strictObject({
  groups: id.nullable(),
  people: id.nullable(),
  posts: postsCursor.nullable(),
});

export type PostsCursor = z.output<typeof postsCursor>;
export type SearchCursor = z.output<typeof searchCursor>;

export interface FoundWaste {
  kind: string;
  /** In the person's own zone. */
  next: Pickup | null;
}

export interface SearchResults {
  groups: Group[];
  /** Their counts, such as of comments, may be out of date. */
  posts: Post[];
  people: Profile[];
  waste: FoundWaste[];
  /** The `from` of the next page, as long as there may be more. */
  next?: SearchCursor;
}

export const searchCall = contract(
  'search',
  z.strictObject({ query: line(SEARCH_LIMITS.query), from: searchCursor.nullish() }),
).returning<SearchResults>();
