import { calendarLinkCall, exportCalendarCall, type CalendarFile } from '@/domain/calendars/calls';

import { call } from './call';

export function exportCalendar(postId?: string): Promise<CalendarFile> {
  return call(exportCalendarCall, { postId });
}

export async function calendarLink(rotate: boolean): Promise<string> {
  return (await call(calendarLinkCall, { rotate })).url;
}
