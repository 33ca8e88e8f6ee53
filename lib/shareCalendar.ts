import { exportCalendar } from '@/lib/api/calendars';
import { i18n } from '@/lib/i18n';
import { services } from '@/lib/services';
import { showToast } from '@/lib/stores/toast';

/** Opens the share sheet with the person's accepted events, or with the one event named. */
export async function shareCalendar(postId?: string): Promise<void> {
  const { text, eventCount } = await exportCalendar(postId);
  if (eventCount === 0) showToast(i18n.t('calendars.nothingToExport'));
  else await services().device.shareFile({ name: 'tilia.ics', mimeType: 'text/calendar', text });
}
