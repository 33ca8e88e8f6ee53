import type { FieldDescription } from '@/components/forms/FieldValue';
import type { NewsPost } from '@/domain/news/alert';
import type { PostInput } from '@/domain/posts/calls';
import { i18n } from '@/lib/i18n';
import { formatMoment } from '@/lib/i18n/dates';

export function describeAlertField(
  name: string,
  { alert }: PostInput,
  post: NewsPost,
): FieldDescription {
  if (name === 'translation') {
    const text = alert?.translation && `${alert.translation.title}\n${alert.translation.body}`;
    return { label: i18n.t('official.secondLanguage'), text };
  }
  return { label: i18n.t('official.endsAt'), text: alert && endText(alert.endsAt, post) };
}

/** No edit takes an all-clear back, so another end is not offered as if it could. */
function endText(endsAt: number, { alert }: NewsPost): string {
  const moment = formatMoment(endsAt, 'dayAndTime');
  if (!alert?.allClear) return moment;
  return endsAt === alert.endsAt
    ? i18n.t('official.allClear', { moment })
    : i18n.t('official.needsNewAlert');
}
