import type { Query } from 'firebase-admin/firestore';
import { readableAudiences } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { chunksOf, MAX_ALTERNATIVES } from '@/domain/chunks';
import { groupBy } from '@/domain/groupBy';
import { definitionOf } from '@/domain/posts/definitions';
import type { Post } from '@/domain/posts/post';
import { SEARCH_LIMITS, type PostsCursor } from '@/domain/search/calls';
import { hasWords, termsToFind } from '@/domain/searchTerms';
import { posts } from '../core/collections';
import { countOf } from '../core/paging';
import { searchEntries, type SearchEntry } from '../core/searchEntries';
import { searchableText } from './entries';
import { readPage, TERMS_A_QUERY, withTerms } from './queries';

/** A query may have 100 filters and sorts, counted anew for each of its audiences. */
const AUDIENCES_A_QUERY = Math.floor(100 / (TERMS_A_QUERY + 2));

/** A call that finds little among so many pages of entries hands on to the next call. */
const PAGES_A_CALL = 5;

type Scope = PostsCursor['among'];
type Entry = Pick<SearchEntry, 'post'>;

interface FoundPosts {
  found: Post[];
  next: PostsCursor | null;
}

/** Those that have the words in their title and then the others, each newest first. */
export async function findPosts(
  query: string,
  user: User,
  from?: PostsCursor,
): Promise<FoundPosts> {
  const held = readableAudiences(user);
  const all = from ? null : await allMatchesIfFew(query, held);
  const { found, next } = all ?? (await nextMatches(query, held, from ?? { among: 'title' }));
  return { found: withoutRepeats(await stillReadable(found, held)), next };
}

/** Of a series' dates with one title, only its card is shown, or else the first that was found. */
function withoutRepeats(found: Post[]): Post[] {
  const keyOf = (post: Post): string => definitionOf(post.type).seriesKey?.(post) ?? post.id;
  return groupBy(found, (post) => [keyOf(post), post.title]).flatMap(
    (alike) => alike.find(({ agendaOnly }) => !agendaOnly) ?? alike.slice(0, 1),
  );
}

function entriesWith(query: string, among: Scope, held: string[]): Query<Entry>[] {
  const withWords = withTerms(searchEntries(), `${among}Terms`, termsToFind(query));
  return chunksOf(held, AUDIENCES_A_QUERY).map(
    (some) =>
      withWords.where('audiences', 'array-contains-any', some).select('post') as Query<Entry>,
  );
}

function matching(candidates: Post[], query: string, among: Scope): Post[] {
  return candidates.filter((post) =>
    hasWords(post.title, query)
      ? among === 'title'
      : among === 'text' && hasWords(searchableText(post), query),
  );
}

/** A title match is a text match too. Where all fit on a page, this saves reading it twice. */
async function allMatchesIfFew(query: string, held: string[]): Promise<FoundPosts | null> {
  const queries = entriesWith(query, 'text', held);
  const tooMany = SEARCH_LIMITS.posts + 1;
  const counts = await Promise.all(queries.map((one) => countOf(one.limit(tooMany))));
  if (counts.includes(tooMany)) return null;
  const candidates = (await readPage(queries, tooMany)).docs.map((doc) => doc.data().post);
  const found = [...matching(candidates, query, 'title'), ...matching(candidates, query, 'text')];
  return { found, next: null };
}

async function pageOfMatches(
  query: string,
  held: string[],
  { among, afterId }: PostsCursor,
): Promise<FoundPosts> {
  const queries = entriesWith(query, among, held);
  const { docs, lastId } = await readPage(queries, SEARCH_LIMITS.posts, afterId);
  const candidates = docs.map((doc) => doc.data().post);
  const found = matching(candidates, query, among);
  if (lastId) return { found, next: { among, afterId: lastId } };
  return { found, next: among === 'title' ? { among: 'text' } : null };
}

async function nextMatches(query: string, held: string[], from: PostsCursor): Promise<FoundPosts> {
  const all: FoundPosts = { found: [], next: from };
  for (let page = 0; all.next && page < PAGES_A_CALL; page += 1) {
    const { found, next } = await pageOfMatches(query, held, all.next);
    all.found.push(...found);
    all.next = next;
    if (all.found.length >= SEARCH_LIMITS.posts / 2) break;
  }
  return all;
}

/** The post itself decides who sees it, never its copy. Counting thirty posts costs one read. */
async function stillReadable(copies: Post[], held: string[]): Promise<Post[]> {
  const accessTo = (post?: Post): string | undefined =>
    held.find((key) => post?.audiences.includes(key));
  const shown = [...new Map(copies.map((post) => [post.id, post])).values()].filter(accessTo);
  const checks = groupBy(shown, accessTo)
    .flatMap((alike) => chunksOf(alike, MAX_ALTERNATIVES))
    .map(async (some) => {
      const ids = some.map(({ id }) => id);
      const readable = posts()
        .where('audiences', 'array-contains', accessTo(some[0]))
        .where('id', 'in', ids);
      if ((await countOf(readable)) === ids.length) return ids;
      return (await readable.select().get()).docs.map(({ id }) => id);
    });
  const readableIds = (await Promise.all(checks)).flat();
  return shown.filter(({ id }) => readableIds.includes(id));
}
