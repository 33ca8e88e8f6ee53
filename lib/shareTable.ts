import type { TableInput } from '@/domain/events/rollCall';
import { exportTable } from './api/attendance';
import { services } from './services';

/** Opens the share sheet with a CSV file, or the system's dialog for printing. */
export async function shareTable(input: TableInput): Promise<void> {
  const { fileName: name, text } = await exportTable(input);
  const { shareFile, printPage } = services().device;
  await (input.format === 'csv'
    ? shareFile({ name, mimeType: 'text/csv', text })
    : printPage(text));
}
