export const IMPORT_VISIBILITIES = ['groups', 'municipality', 'region'] as const;

/** Who sees the dates of one calendar. */
export interface Readers {
  visibility: (typeof IMPORT_VISIBILITIES)[number];
  onWebsite: boolean;
}

export const MEMBERS_ONLY: Readers = { visibility: 'groups', onWebsite: false };

/**
 * What the last import knew of a date. The next one compares its file with this, not with the
 * post, which may have been edited by hand.
 */
export interface Origin {
  calendarId: string;
  key: string;
  /** A digest of title and start, for programs that make up new UIDs in every export. */
  likeness: string;
  /** A digest of all that the file says about the date. */
  version: string;
  endsAt: number;
  /** The file called it off, or no longer had it. */
  cancelled: boolean;
  readers: Readers;
}

/**
 * What the file said of each field, as digests: an editor may have taken a text out so that readers
 * do not see it. Null where that is not known.
 */
export type FileDigests = Record<'title' | 'description' | 'place' | 'time', string | null>;
