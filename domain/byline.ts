/** The author as stamped on what they wrote. All null for a former member. */
export interface Byline {
  authorUserId: string | null;
  authorName: string | null;
  authorPhotoUrl: string | null;
  authorIsGuest?: true;
}

export const FORMER_MEMBER: Byline = { authorUserId: null, authorName: null, authorPhotoUrl: null };
