import type { TableInput } from '@/domain/events/rollCall';
import { exportTable } from './api/attendance';
import { exportCalendar } from './api/calendars';
import { exportData } from './api/privacy';
import { showToast } from './stores/toast';
import { i18n } from './i18n';
import { services } from './services';

/** Opens the share sheet with the person's accepted events, or with the one event named. */
export async function shareCalendar(postId?: string): Promise<void> {
  const { text, eventCount } = await exportCalendar(postId);
  if (eventCount === 0) showToast(i18n.t('calendars.nothingToExport'));
  else await services().device.shareFile({ name: 'tilia.ics', mimeType: 'text/calendar', text });
}

/** Opens the share sheet with a CSV file, or the system's dialog for printing. */
export async function shareTable(input: TableInput): Promise<void> {
  const { fileName: name, text } = await exportTable(input);
  const { shareFile, printPage } = services().device;
  await (input.format === 'csv'
    ? shareFile({ name, mimeType: 'text/csv', text })
    : printPage(text));
}

export async function shareExport(): Promise<void> {
  const text = JSON.stringify(await exportData(), null, 2);
  await services().device.shareFile({ name: 'tilia.json', mimeType: 'application/json', text });
}
