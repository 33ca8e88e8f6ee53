/** The largest calendar file that can be imported. */
export const MAX_CALENDAR_BYTES = 2 * 1024 * 1024;

/** The most dates that one import may hold, with every repeat counted. */
export const MAX_CALENDAR_DATES = 2000;

/** The most coming dates up to which a group's agenda can be filled by imports. */
export const MAX_AGENDA_DATES = 4000;

/** How far ahead an import reaches. */
export const IMPORTED_DAYS = 366;

/** For each person and call. A preview counts like an import. */
export const HOURLY_IMPORTS = 120;
