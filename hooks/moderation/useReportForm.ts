import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { ReportSubject } from '@/domain/moderation/calls';
import { reportForm } from '@/domain/moderation/forms';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useServerForm, type ServerForm } from '@/hooks/forms/useServerForm';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { sendReport } from '@/lib/api/moderation';
import { showToast } from '@/lib/stores/toast';

export function useReportForm(subject: ReportSubject): ServerForm<z.input<typeof reportForm>> {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const form = useServerForm(reportForm, { reason: '', messageIds: [] }, send);
  const guard = useLeaveGuard(useWatch({ control: form.control, name: 'reason' }) !== '');

  async function send(answers: z.output<typeof reportForm>): Promise<void> {
    const { isRepeat } = await sendReport({ ...subject, ...answers });
    showToast(t(isRepeat ? 'reports.repeated' : 'reports.sent'), 'success');
    guard.lift();
    closeScreen();
  }

  return form;
}
