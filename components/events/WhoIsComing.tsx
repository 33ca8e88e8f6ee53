import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetRow } from '@/components/ui/SheetRow';
import type { EventPost } from '@/domain/events/eventPost';
import { mayManage } from '@/domain/postBase/basePost';
import { useAccount } from '@/hooks/account/useAccount';
import { Attendees } from './Attendees';

export function WhoIsComing({ post }: { post: EventPost }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <SheetRow icon="people-outline" tone="teal" label={t('events.people.accepted')}>
      {(close) => (
        <>
          <Attendees post={post} state="accepted" onLeave={close} />
          {post.event.waitingCount > 0 && (
            <Attendees post={post} state="waitlisted" onLeave={close} />
          )}
          {mayManage(user, post) && <Attendees post={post} state="declined" onLeave={close} />}
        </>
      )}
    </SheetRow>
  );
}
