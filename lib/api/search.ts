import type { Group } from '@/domain/groups/group';
import { decodePost } from '@/domain/posts/definitions';
import type { Post } from '@/domain/posts/post';
import { searchCall } from '@/domain/search/calls';
import { call } from './call';

export type Found = { id: string; group: Group } | { id: string; post: Post };

export async function search(query: string): Promise<Found[]> {
  const { groups, posts } = await call(searchCall, { query });
  return [
    ...groups.map((group) => ({ id: `group/${group.id}`, group })),
    ...posts.map((post) => ({ id: `post/${post.id}`, post: decodePost(post) })),
  ];
}
