import { useEffect, useState } from 'react';
import type { KnownCalendar } from '@/domain/calendarImport/calls';
import { listCalendars } from '@/lib/api/calendarImport';
import { useNetwork } from '@/lib/device/network';
import { showFailure } from '@/lib/failures';

/** Asked for when the screen opens, and again when the connection returns. */
export function useImportedCalendars(groupId: string): KnownCalendar[] {
  const [calendars, setCalendars] = useState<KnownCalendar[]>([]);
  const online = useNetwork((network) => network.online);
  useEffect(() => {
    if (online) listCalendars(groupId).then(setCalendars, showFailure);
  }, [groupId, online]);
  return calendars;
}
