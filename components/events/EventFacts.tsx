import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Column';
import { Fact } from '@/components/ui/Fact';
import { dotted } from '@/domain/dotted';
import { expectsEveryone, takesAnswers } from '@/domain/events/event';
import type { SeriesDetails } from '@/domain/series/series';
import type { Attending } from '@/hooks/events/useAttendance';
import { answerByText } from '@/lib/i18n/answers';
import { formatTimes } from '@/lib/i18n/eventTimes';

interface Props {
  of: Attending;
  series: SeriesDetails | undefined;
}

/** When, where and how many. */
export function EventFacts({ of: { event, now }, series }: Props): ReactElement {
  const { t } = useTranslation();
  const { acceptedCount: count, maxParticipants: max, waitingCount } = event;
  const going =
    max === null ? t('events.going', { count }) : t('events.goingOf', { going: count, max });
  const waiting = waitingCount > 0 && t('events.waiting', { waiting: waitingCount });
  const counted = (count > 0 || max !== null) && dotted(going, waiting);
  const who = expectsEveryone(event) ? t('answers.everyoneComes') : counted;
  const answerBy = takesAnswers(event, now) && answerByText(event);
  return (
    <Column gap="xs">
      <Fact icon="time-outline" text={formatTimes(event, now)} />
      {series && <Fact icon="repeat-outline" text={t(`series.rhythms.${series.rhythm}`)} />}
      {event.place !== '' && <Fact icon="location-outline" text={event.place} />}
      {who && <Fact icon="people-outline" text={who} />}
      {answerBy && <Fact icon="hourglass-outline" text={answerBy} />}
    </Column>
  );
}
