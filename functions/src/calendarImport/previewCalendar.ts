import { previewCalendarCall } from '@/domain/calendarImport/calls';
import { HOURLY_IMPORTS } from '@/domain/calendarImport/limits';

import { residentCall } from '../core/callable';
import { readFile } from './readFiles';
import { listed } from './report';

export const previewCalendar = residentCall(
  previewCalendarCall,
  async ({ ics, from, to }) => {
    const { dates, unreadable } = await readFile(ics, { from, to });
    const events = dates.map((date) => ({ ...listed(date), cancelled: date.cancelled }));
    return { events, unreadable };
  },
  { hourlyLimit: HOURLY_IMPORTS },
);
