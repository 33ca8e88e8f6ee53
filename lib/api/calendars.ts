import { type CalendarFile } from '@/domain/calendars/calls';

import { call } from './call';

export function exportCalendar(postId?: string): Promise<CalendarFile> {
  return call('exportCalendar', { postId });
}

export async function calendarLink(rotate: boolean): Promise<string> {
  return (await call('calendarLink', { rotate })).url;
}
