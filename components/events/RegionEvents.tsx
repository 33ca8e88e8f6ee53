import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PostDrafts } from '@/components/posts/PostDrafts';
import { useAccount } from '@/hooks/account/useAccount';
import { acceptedSource, eventsSource, span } from '@/lib/api/events';
import { openComposer } from '@/lib/navigation';
import type { EventFilter } from './EventFilters';
import { UpcomingEvents } from './UpcomingEvents';

export function RegionEvents({ filter }: { filter: EventFilter }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const sourceOf = filter === 'accepted' ? acceptedSource : eventsSource;
  const spanAt = filter === 'week' ? span.week : span.upcoming;
  const invitation = {
    hint: t('events.emptyHint'),
    action: { label: t('events.create'), onPress: () => openComposer({ type: 'event' }) },
  };
  return (
    <UpcomingEvents
      sourceAt={(now) => sourceOf(account, spanAt(now))}
      header={<PostDrafts section="feed" type="event" />}
      empty={{
        icon: 'calendar-outline',
        title: t(`events.empty.${filter}`),
        ...(filter === 'accepted' ? { hint: t('events.acceptHint') } : invitation),
      }}
    />
  );
}
