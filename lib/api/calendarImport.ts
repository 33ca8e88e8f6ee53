import {
  type AgendaImport,
  type AgendaReport,
  type KnownCalendar,
} from '@/domain/calendarImport/calls';

import { call } from './call';

export function importCalendar(input: AgendaImport): Promise<AgendaReport> {
  return call('importCalendar', input);
}

export async function listCalendars(groupId: string): Promise<KnownCalendar[]> {
  return (await call('listCalendars', { groupId })).calendars;
}

export function removeCalendar(groupId: string, calendarId: string): Promise<void> {
  return call('removeCalendar', { groupId, calendarId });
}
