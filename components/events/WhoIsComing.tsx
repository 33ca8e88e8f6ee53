import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { SheetRow } from '@/components/ui/SheetRow';
import { expectsEveryone } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { organises } from '@/domain/events/rollCall';
import { useAccount } from '@/hooks/account/useAccount';
import { Attendees } from './Attendees';

export function WhoIsComing({ post }: { post: EventPost }): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const row = { icon: 'people-outline', tone: 'teal', label: t('events.people.accepted') } as const;
  if (organises(user, post))
    return <MenuRow {...row} onPress={() => router.navigate(`/answers/${post.id}`)} />;
  // There, a list of who comes would tell every member who has declined.
  if (expectsEveryone(post.event)) return null;
  return (
    <SheetRow {...row}>
      {(close) => (
        <>
          <Attendees post={post} state="accepted" onLeave={close} />
          {post.event.waitingCount > 0 && (
            <Attendees post={post} state="waitlisted" onLeave={close} />
          )}
        </>
      )}
    </SheetRow>
  );
}
