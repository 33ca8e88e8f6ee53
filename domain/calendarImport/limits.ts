/** The largest calendar file that can be imported. */
export const MAX_CALENDAR_BYTES = 2 * 1024 * 1024;

/** The most dates that one import may hold, with every repeat counted. */
export const MAX_CALENDAR_DATES = 2000;
