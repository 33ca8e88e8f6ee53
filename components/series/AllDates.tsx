import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoRows } from '@/components/lists/NoRows';
import { Column } from '@/components/ui/Column';
import { MenuRow } from '@/components/ui/MenuRow';
import { SheetRow } from '@/components/ui/SheetRow';
import type { MenuAction } from '@/constants/ui';
import { stateOf } from '@/domain/events/agenda';
import { ownEventAnswers } from '@/domain/events/answer';
import { isOver } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import type { SeriesDate } from '@/domain/events/seriesDates';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useOwnAnswers } from '@/hooks/posts/useOwnAnswers';
import { useNow } from '@/hooks/ui/useNow';
import { datesSource } from '@/lib/api/series';
import { formatTimes } from '@/lib/i18n/eventTimes';
import { openPost } from '@/lib/navigation';

export function AllDates({ post }: { post: SeriesDate }): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetRow icon="repeat-outline" label={t('series.dates')}>
      {(close) => (
        <ComingDates
          seriesId={post.series.id}
          onChoose={(postId) => {
            close();
            openPost(postId);
          }}
        />
      )}
    </SheetRow>
  );
}

interface Props {
  seriesId: string;
  onChoose: (postId: string) => void;
}

function ComingDates({ seriesId, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const now = useNow();
  const list = useLiveList(datesSource(user, seriesId, now));
  const answers = useOwnAnswers(ownEventAnswers.of);
  const coming = list.rows.filter(({ event }) => !isOver(event, now));
  if (coming.length === 0) {
    return (
      <NoRows
        of={list}
        skeleton="row"
        empty={{ icon: 'repeat-outline', title: t('series.noMore') }}
      />
    );
  }

  function lookOf(date: EventPost): Pick<MenuAction, 'icon' | 'tone' | 'hint'> {
    const { event } = date;
    const state = stateOf(user, date, answers[date.id]);
    if (event.cancelled) return { icon: 'close', tone: 'danger', hint: t('events.cancelled') };
    if (state === 'declined')
      return { icon: 'remove', tone: 'neutral', hint: t('events.youAreNotGoing') };
    return state === 'accepted'
      ? { icon: 'checkmark', tone: 'success', hint: t('events.youAreGoing') }
      : { icon: 'calendar-outline', tone: 'warm', hint: event.place };
  }

  return (
    <Column>
      {coming.map((date) => (
        <MenuRow
          key={date.id}
          {...lookOf(date)}
          label={formatTimes(date.event, now)}
          onPress={() => onChoose(date.id)}
        />
      ))}
    </Column>
  );
}
