import type { Byline } from '../byline';
import { nameKeys } from '../words';
import type { Role } from './roles';

/** Where a person stands with a group. Someone who left, or was turned down, has no standing. */
export interface Standing {
  state: 'requested' | 'active' | 'removed';
  role: Role;
}

/** `memberships/{groupId}:{userId}`. The byline is the member's, so that a row costs one read. */
export interface Membership extends Standing, Byline {
  id: string;
  groupId: string;
  userId: string;
  sortKey: string;
  searchPrefixes: string[];
  teamIds: string[];
  /** When it came into its state. */
  since: number;
}

/** No id holds a colon, so no two pairs give the same result. */
export function membershipId(groupId: string, userId: string): string {
  return `${groupId}:${userId}`;
}

export function activeRole(standing: Standing | undefined): Role | undefined {
  return standing?.state === 'active' ? standing.role : undefined;
}

/** The name, photo and search keys that a membership copies from its person. */
export function memberStamp(
  byline: Byline,
): Byline & Pick<Membership, 'sortKey' | 'searchPrefixes'> {
  return { ...byline, ...nameKeys(byline.authorName ?? '') };
}
