import { searchCall } from '@/domain/search/calls';
import { termsToFind } from '@/domain/searchTerms';
import { residentCall } from '../core/callable';
import { findGroups, findPeople, findWaste, NONE } from './findNames';
import { findPosts } from './findPosts';

export const search = residentCall(
  searchCall,
  async ({ query, from }, { user, now }) => {
    if (termsToFind(query).length === 0) return { groups: [], posts: [], people: [], waste: [] };
    const [groups, people, posts, waste] = await Promise.all([
      from?.groups === null ? NONE : findGroups(query, user, from?.groups),
      from?.people === null ? NONE : findPeople(query, user, from?.people),
      from?.posts === null ? NONE : findPosts(query, user, from?.posts),
      from ? [] : findWaste(query, user, now),
    ]);
    const next = { groups: groups.next, people: people.next, posts: posts.next };
    return {
      groups: groups.found,
      people: people.found,
      posts: posts.found,
      waste,
      ...(Object.values(next).some(Boolean) && { next }),
    };
  },
  { whileSuspended: true },
);
