import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoRows } from '@/components/lists/NoRows';
import { Column } from '@/components/ui/Column';
import { MenuRow } from '@/components/ui/MenuRow';
import type { MenuAction } from '@/constants/ui';
import { isOver, type EventDetails } from '@/domain/events/event';
import { stateOf } from '@/domain/participants';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useNow } from '@/hooks/ui/useNow';
import { datesSource } from '@/lib/api/series';
import { formatTimes } from '@/lib/i18n/eventTimes';

interface Props {
  seriesId: string;
  onChoose: (postId: string) => void;
}

export function ComingDates({ seriesId, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const now = useNow();
  const list = useLiveList(datesSource(user, seriesId, now));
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

  function lookOf(event: EventDetails): Pick<MenuAction, 'icon' | 'tone' | 'hint'> {
    if (event.cancelled) return { icon: 'close', tone: 'danger', hint: t('events.cancelled') };
    return stateOf(event, user.id) === 'accepted'
      ? { icon: 'checkmark', tone: 'success', hint: t('events.youAreGoing') }
      : { icon: 'calendar-outline', tone: 'warm', hint: event.place };
  }

  return (
    <Column>
      {coming.map(({ id, event }) => (
        <MenuRow
          key={id}
          {...lookOf(event)}
          label={formatTimes(event, now)}
          onPress={() => onChoose(id)}
        />
      ))}
    </Column>
  );
}
