import { readableAudiences, sharesAudience } from '@/domain/accounts/audiences';
import { isGuest, type User } from '@/domain/accounts/user';
import { chunksOf } from '@/domain/chunks';
import type { Group } from '@/domain/groups/group';
import type { Post } from '@/domain/posts/post';
import { SEARCH_LIMITS, searchCall } from '@/domain/search/calls';
import { keywordsOf } from '@/domain/search/keywords';
import { matchesSearch, prefixesToFind } from '@/domain/words';
import { residentCall } from '../core/callable';
import { groups, posts } from '../core/collections';
import { transact } from '../core/transaction';
import { searchableText, searchEntries } from './entries';

/** With a word's two spellings, that makes the 30 alternatives that a query may have. */
const AUDIENCES_A_QUERY = 15;

export const search = residentCall(
  searchCall,
  async (input, { user }) => {
    const query = keywordsOf(input.query);
    if (prefixesToFind(query).length === 0) return { groups: [], posts: [] };
    const [groups, posts] = await Promise.all([findGroups(query, user), findPosts(query, user)]);
    return { groups, posts };
  },
  { whileSuspended: true },
);

/** Those of the person's region, and their own groups wherever they are. */
async function findGroups(query: string, user: User): Promise<Group[]> {
  const local = isGuest(user) ? [] : await findGroupsIn(user.regionId, query);
  const otherIds = Object.entries(user.groups)
    .filter(([id, { name }]) => matchesSearch(name, query) && !local.some((one) => one.id === id))
    .map(([id]) => id)
    .slice(0, SEARCH_LIMITS.groups - local.length);
  const others = await transact((tx) => tx.getAll(otherIds.map((id) => groups().doc(id))));
  return [...others.filter((group) => group !== undefined), ...local];
}

async function findGroupsIn(regionId: string, query: string): Promise<Group[]> {
  const { docs } = await groups()
    .where('regionId', '==', regionId)
    .where('searchPrefixes', 'array-contains-any', prefixesToFind(query))
    .orderBy('sortKey')
    .limit(SEARCH_LIMITS.groups)
    .get();
  return docs.map((doc) => doc.data()).filter(({ name }) => matchesSearch(name, query));
}

/** The entries only name candidates. The live post decides who sees it. */
async function findPosts(query: string, user: User): Promise<Post[]> {
  const refs = (await candidateIds(query, user)).map((id) => posts().doc(id));
  const candidates = await transact((tx) => tx.getAll(refs));
  return candidates
    .filter((post) => post !== undefined)
    .filter((post) => sharesAudience(user.audiences, post.audiences))
    .filter((post) => matchesSearch(searchableText(post), query));
}

async function candidateIds(query: string, user: User): Promise<string[]> {
  const held = readableAudiences(user);
  const withWord = searchEntries()
    .where('prefixes', 'array-contains-any', prefixesToFind(query))
    .orderBy('createdAt', 'desc')
    .select('postId', 'createdAt')
    .limit(SEARCH_LIMITS.candidates);
  const answers = await Promise.all(
    chunksOf(held, AUDIENCES_A_QUERY).map((chunk) => withWord.where('audience', 'in', chunk).get()),
  );
  const newestFirst = answers
    .flatMap(({ docs }) => docs.map((doc) => doc.data()))
    .sort((one, other) => other.createdAt - one.createdAt);
  return [...new Set<string>(newestFirst.map(({ postId }) => postId))].slice(
    0,
    SEARCH_LIMITS.candidates,
  );
}
