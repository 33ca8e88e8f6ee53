import type { Area } from '../core/area';
import { importCalendar } from './importCalendar';
import { indexNextNamesake } from './namesakes';
import { previewCalendar } from './previewCalendar';
import { removeCalendar } from './removeCalendar';

export const calendarImportArea: Area = {
  endpoints: [previewCalendar, importCalendar, removeCalendar],
  jobs: [indexNextNamesake],
};
