/** The author as stamped on what they wrote. All null for a former member. */
export interface Byline {
  authorUserId: string | null;
  authorName: string | null;
  authorPhotoUrl: string | null;
  authorIsGuest?: true;
}

export type Authored = Pick<Byline, 'authorName'> & { authorGroup?: { name: string } | null };

export const FORMER_MEMBER: Byline = { authorUserId: null, authorName: null, authorPhotoUrl: null };

/** Whom readers see as the author: the group that was written as, or else the person. */
export function shownAuthorName({ authorGroup, authorName }: Authored): string | null {
  return authorGroup?.name ?? authorName;
}
