import {
  importCalendarCall,
  removeCalendarCall,
  type AgendaImport,
  type AgendaReport,
} from '@/domain/calendarImport/calls';

import { call } from './call';

export function importCalendar(input: AgendaImport): Promise<AgendaReport> {
  return call(importCalendarCall, input);
}

export function removeCalendar(groupId: string, calendarId: string): Promise<void> {
  return call(removeCalendarCall, { groupId, calendarId });
}
