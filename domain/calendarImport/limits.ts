/** For the files of one import together. Outlook writes up to 45 kB an entry. */
export const MAX_CALENDAR_BYTES = 10 * 1024 * 1024;

/** Short lines and entries take far more memory than bytes, so a file's are counted too. */
export const MAX_CALENDAR_LINES = 500_000;
export const MAX_CALENDAR_ENTRIES = 40_000;

/** The most dates that one import may hold, with every repeat counted. */
export const MAX_CALENDAR_DATES = 2000;

/** The most coming dates up to which a group's agenda can be filled by imports. */
export const MAX_AGENDA_DATES = 4000;

/** How far ahead an import reaches. */
export const IMPORTED_DAYS = 366;

/** For each person and call. A preview counts like an import. */
export const HOURLY_IMPORTS = 120;
