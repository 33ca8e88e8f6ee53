import type { Area } from '../core/area';
import { importCalendar } from './importCalendar';
import { previewCalendar } from './previewCalendar';
import { listCalendars, removeCalendar } from './removeCalendar';

export const calendarImportArea: Area = {
  endpoints: [previewCalendar, importCalendar, listCalendars, removeCalendar],
  jobs: [],
};
