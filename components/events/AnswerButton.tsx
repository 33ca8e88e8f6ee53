import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { dotted } from '@/domain/dotted';
import { takesAnswers } from '@/domain/events/event';
import { isShown } from '@/domain/postBase/basePost';
import type { AnswerProps } from '@/hooks/events/useAttendance';
import { formatMoment } from '@/lib/i18n/dates';

/** The one answer that is open. */
export function AnswerButton({ post, of }: AnswerProps): ReactElement | null {
  const { t } = useTranslation();
  const { event, state, isSending, now, accept, decline } = of;
  if (!isShown(post) || !takesAnswers(event, now)) return null;
  if (state === 'declined' && of.isTooLate) return null;
  const details = dotted(post.title, formatMoment(event.startsAt, 'longDay'));
  // Decline takes the place of Accept, where the second half of a double tap would hit it.
  return state === 'declined' ? (
    <Button compact label={t('events.accept')} details={details} onPress={accept} />
  ) : (
    <Button
      compact
      variant="secondary"
      label={t('events.decline')}
      details={details}
      disabled={isSending}
      onPress={decline}
    />
  );
}
