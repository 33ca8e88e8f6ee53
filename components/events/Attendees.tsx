import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoRows } from '@/components/lists/NoRows';
import { PersonRow } from '@/components/people/PersonRow';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { dotted } from '@/domain/dotted';
import type { EventPost } from '@/domain/events/eventPost';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { attendeesSource } from '@/lib/api/events';
import { nameOf } from '@/lib/i18n/names';
import { openProfile } from '@/lib/navigation';

interface Props {
  post: EventPost;
  state: 'accepted' | 'waitlisted';
  /** Called before a person's profile opens. */
  onLeave: () => void;
}

/** The names of those who attend or wait, in the order of their answers. */
export function Attendees({ post, state, onLeave }: Props): ReactElement | null {
  const { t } = useTranslation();
  const list = useLiveList(attendeesSource(post.id, state));
  const title = t(`events.people.${state}`);
  // The sheet is named after those who attend. The others are sections, left out while empty.
  const isSection = state !== 'accepted';
  if (list.rows.length === 0) {
    const empty = { icon: 'people-outline', title: t('events.nobodyYet') } as const;
    return isSection ? null : <NoRows of={list} skeleton="row" empty={empty} />;
  }
  return (
    <Column role="group" aria-label={title}>
      {isSection && <SectionTitle>{title}</SectionTitle>}
      {list.rows.map(({ id, userId, size, ...byline }, index) => (
        <PersonRow
          key={id}
          userId={userId}
          name={nameOf(byline)}
          photoUrl={byline.authorPhotoUrl}
          subtitle={dotted(
            state === 'waitlisted' && t('events.position', { position: index + 1 }),
            size > 1 && t('answers.people', { size }),
          )}
          onPress={() => {
            onLeave();
            openProfile(userId);
          }}
        />
      ))}
      {list.hasMore && <Button variant="quiet" label={t('events.more')} onPress={list.loadMore} />}
    </Column>
  );
}
