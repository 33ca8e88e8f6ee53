import type { Area } from '../core/area';
import { exportTable } from './exportTable';
import { answerSeries, declineSpan, endAbsence } from './manyDates';
import { remindOfDates, remindUnanswered, startEveningReminders } from './reminders';
import { answerForMember, markPresent, rollCall } from './rollCall';

export const attendanceArea: Area = {
  endpoints: [
    rollCall,
    answerForMember,
    markPresent,
    remindUnanswered,
    answerSeries,
    declineSpan,
    endAbsence,
    exportTable,
  ],
  jobs: [remindOfDates],
  catchUp: startEveningReminders,
};
