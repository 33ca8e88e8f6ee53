import type { Area } from '../core/area';
import { exportCalendar } from './exportCalendar';
import { calendarFeed, calendarLink } from './subscription';

export const calendarsArea: Area = {
  endpoints: [exportCalendar, calendarLink, calendarFeed],
  jobs: [],
};
