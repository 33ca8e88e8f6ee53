import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnAnswerRow } from '@/components/answers/OwnAnswerRow';
import { SeriesAnswer } from '@/components/answers/SeriesAnswer';
import { AllDates } from '@/components/series/AllDates';
import { ProlongSeries } from '@/components/series/ProlongSeries';
import { Roster } from '@/components/shifts/Roster';
import { Column } from '@/components/ui/Column';
import { MenuRow } from '@/components/ui/MenuRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { takesAnswers } from '@/domain/events/event';
import { isImported, type EventPost } from '@/domain/events/eventPost';
import { isSeriesDate } from '@/domain/events/seriesDates';
import { isShown, mayManage } from '@/domain/postBase/basePost';
import { useAccount } from '@/hooks/account/useAccount';
import { useAttendance } from '@/hooks/events/useAttendance';
import { attempt } from '@/lib/failures';
import { shareCalendar } from '@/lib/shareFiles';
import { AnswerToggle } from './AnswerToggle';
import { EventFacts } from './EventFacts';
import { EventStatus } from './EventStatus';
import { WhoIsComing } from './WhoIsComing';

/** What an event's own page shows of it. */
export function EventPanel({ post }: { post: EventPost }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const attending = useAttendance(post);
  const { event, now } = attending;
  const isOpen = isShown(post) && takesAnswers(event, now);
  const mayProlong = post.status !== 'hidden' && mayManage(user, post);
  return (
    <>
      <EventFacts of={attending} series={post.series} />
      {isOpen && event.maxParticipants !== null && (
        <ProgressBar
          label={t('events.placesTaken')}
          value={Math.min(event.acceptedCount / event.maxParticipants, 1)}
        />
      )}
      <EventStatus of={attending} />
      {isOpen && <AnswerToggle of={attending} />}
      {isOpen && <OwnAnswerRow post={post} of={attending} />}
      {event.shifts.length > 0 && <Roster key={post.id} post={post} />}
      <Column>
        <WhoIsComing post={post} />
        {isSeriesDate(post) && <AllDates post={post} />}
        {isOpen && (isSeriesDate(post) || isImported(post)) && (
          <SeriesAnswer post={post} party={attending.party} />
        )}
        {isSeriesDate(post) && mayProlong && <ProlongSeries post={post} />}
        {isOpen && (
          <MenuRow
            icon="calendar-outline"
            tone="warm"
            label={t('calendars.addOne')}
            onPress={() => attempt(() => shareCalendar(post.id))}
          />
        )}
      </Column>
    </>
  );
}
