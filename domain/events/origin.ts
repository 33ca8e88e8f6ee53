export const IMPORT_VISIBILITIES = ['groups', 'municipality', 'region'] as const;

/** Who sees the dates of one calendar. */
export interface Readers {
  visibility: (typeof IMPORT_VISIBILITIES)[number];
  onWebsite: boolean;
}

export const MEMBERS_ONLY: Readers = { visibility: 'groups', onWebsite: false };

/**
 * What the last import knew of a date. The next one compares its file with this, not with the
 * post, so that an edit by hand lasts until the file itself changes that date.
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
