import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui/MenuRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import type { EventPost } from '@/domain/events/eventPost';
import { openProfile } from '@/lib/navigation';

import { Attendees } from './Attendees';

export function WhoIsComing({ post }: { post: EventPost }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t('events.people.accepted');

  function visit(userId: string): void {
    setOpen(false);
    openProfile(userId);
  }

  return (
    <>
      <MenuRow icon="people-outline" tone="teal" label={title} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <Attendees post={post} state="accepted" onChoose={visit} />
        {post.event.waitingIds.length > 0 && (
          <>
            <SectionTitle>{t('events.people.waitlisted')}</SectionTitle>
            <Attendees post={post} state="waitlisted" onChoose={visit} />
          </>
        )}
      </Sheet>
    </>
  );
}
