import { exportTableCall, type TableInput } from '@/domain/events/rollCall';
import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { translatorFor } from '../core/translator';
import { helpersTable, participantsTable, type TableContext } from './eventTables';
import { attendanceTable, membersTable } from './groupTables';
import { csvOf, pageOf, type Table } from './tableFiles';

export const exportTable = residentCall(
  exportTableCall,
  async (input, { user, now }) => {
    const translator = translatorFor(user.language);
    const table = await transact((tx) => readTable(input, { tx, viewer: user, translator, now }));
    const text = input.format === 'csv' ? csvOf(table) : pageOf(table, user.language);
    return { fileName: `${table.title}.${input.format}`, text };
  },
  { hourlyLimit: 60, whileSuspended: true },
);

function readTable(input: TableInput, context: TableContext): Promise<Table> {
  switch (input.table) {
    case 'participants':
      return participantsTable(input.postId, context);
    case 'helpers':
      return helpersTable(input.postId, context);
    case 'members':
      return membersTable(input.groupId, context);
    case 'attendance':
      return attendanceTable(input.groupId, input, context);
  }
}
