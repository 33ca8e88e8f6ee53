import { previewCalendarCall } from '@/domain/calendarImport/calls';
import { HOURLY_IMPORTS } from '@/domain/calendarImport/limits';

import { residentCall } from '../core/callable';
import { readFileDates } from './readFileDates';
import { listed } from './report';

export const previewCalendar = residentCall(
  previewCalendarCall,
  async ({ ics, from, to }) => {
    const dates = await readFileDates(ics, { from, to });
    return { events: dates.map((date) => ({ ...listed(date), cancelled: date.cancelled })) };
  },
  { hourlyLimit: HOURLY_IMPORTS },
);
