import type { Byline } from '@/domain/byline';
import { isFrozen, type Group } from '@/domain/groups/group';
import { authorGroupOf } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import type { Region } from '@/domain/regions';
import { readByline } from '../core/bylines';
import type { ResidentContext } from '../core/callable';
import { groups } from '../core/collections';
import { readRegion } from '../regions/lookUp';

export interface Authorship {
  author: Byline & Pick<Post, 'authorGroup'>;
  region: Region;
}

/** The author's byline and the post's region, which stays the same if the author moves. */
export async function readAuthorship(
  { authorGroupId, regionId }: Partial<Pick<Post, 'authorGroupId' | 'regionId'>>,
  { user, services }: ResidentContext,
): Promise<Authorship> {
  const group = authorGroupId ? await readGroupToWriteAs(authorGroupId) : null;
  const [byline, region] = await Promise.all([
    readByline(user.id, services),
    readRegion(regionId ?? (group ?? user).regionId),
  ]);
  return { author: { ...byline, authorGroup: group && authorGroupOf(group) }, region };
}

/** Refuses a group without an owner, as which nobody may post. */
export async function readGroupToWriteAs(groupId: string): Promise<Group> {
  const group = (await groups().doc(groupId).get()).data();
  refuseUnless(group, 'forbidden', 'authorGroupId');
  refuseUnless(!isFrozen(group), 'groupFrozen', 'authorGroupId');
  return group;
}
