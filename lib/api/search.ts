import type { Profile } from '@/domain/accounts/user';
import type { Group } from '@/domain/groups/group';
import { decodePost, type Post } from '@/domain/posts/post';
import type { FoundWaste, SearchCursor } from '@/domain/search/calls';
import { call } from './call';

export type Found = { id: string } & (
  { waste: FoundWaste } | { group: Group } | { person: Profile } | { post: Post }
);

export interface FoundPage {
  rows: Found[];
  next?: SearchCursor;
}

export async function search(query: string, from?: SearchCursor): Promise<FoundPage> {
  const { waste, groups, people, posts, next } = await call('search', { query, from });
  const rows = [
    ...waste.map((one) => ({ id: `waste/${one.kind}`, waste: one })),
    ...groups.map((group) => ({ id: `group/${group.id}`, group })),
    ...people.map((person) => ({ id: `person/${person.id}`, person })),
    ...posts.map((post) => ({ id: `post/${post.id}`, post: decodePost(post) })),
  ];
  return { rows, next };
}
