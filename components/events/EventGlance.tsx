import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HelpWanted } from '@/components/shifts/HelpWanted';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { dotted } from '@/domain/dotted';
import { takesAnswers } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { isShown } from '@/domain/postBase/basePost';
import { useAttendance } from '@/hooks/events/useAttendance';
import { formatMoment } from '@/lib/i18n/dates';
import { EventFacts } from './EventFacts';
import { EventStatus } from './EventStatus';

/** What any card shows of an event: its facts, its status and the one answer that is open. */
export function EventGlance({ post }: { post: EventPost }): ReactElement {
  const { t } = useTranslation();
  const attending = useAttendance(post);
  const { event, state, isSending, now, accept, decline } = attending;
  const details = dotted(post.title, formatMoment(event.startsAt, 'longDay'));
  // Decline takes the place of Accept, where the second half of a double tap would hit it.
  const answer =
    state === 'declined' ? (
      <Button
        compact

        label={t('events.accept')}
        details={details}
        onPress={accept}
      />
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
  return (
    <>
      <EventFacts of={attending} series={post.series} />
      <HelpWanted post={post} now={now} />
      <Row spread wrap>
        <EventStatus of={attending} />
        {isShown(post) &&
          takesAnswers(event, now) &&
          !(state === 'declined' && attending.isTooLate) &&
          answer}
      </Row>
    </>
  );
}
