import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { SheetRow } from '@/components/ui/SheetRow';
import type { EventPost } from '@/domain/events/eventPost';

import { Attendees } from './Attendees';

export function WhoIsComing({ post }: { post: EventPost }): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetRow icon="people-outline" tone="teal" label={t('events.people.accepted')}>
      {(close) => (
        <>
          <Attendees post={post} state="accepted" onLeave={close} />
          {post.event.waitingIds.length > 0 && (
            <>
              <SectionTitle>{t('events.people.waitlisted')}</SectionTitle>
              <Attendees post={post} state="waitlisted" onLeave={close} />
            </>
          )}
        </>
      )}
    </SheetRow>
  );
}
