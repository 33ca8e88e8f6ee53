import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Decoration } from '@/components/ui/Decoration';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { isForGroups } from '@/domain/accounts/audiences';
import { dotted } from '@/domain/dotted';
import type { EventPost } from '@/domain/events/eventPost';
import { useAccount } from '@/hooks/account/useAccount';
import { useAttendance } from '@/hooks/events/useAttendance';
import { nameOf } from '@/lib/i18n/names';
import { teamLabel } from '@/lib/i18n/readers';
import { openPost } from '@/lib/navigation';
import { EventGlance } from './EventGlance';
import { eventView } from './view';

export const EventCard = memo(function EventCard({ post }: { post: EventPost }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { event, state } = useAttendance(post);
  const attends = state === 'accepted' && !event.cancelled;
  const reach = isForGroups(post.visibility)
    ? (teamLabel(user, post) ?? t('composer.visibilities.groupInternal'))
    : post.municipalityName;
  const host = dotted(post.authorGroup?.name ?? nameOf(post), reach);
  return (
    <Card role="article" edge={attends ? 'success' : undefined}>
      <Tappable role="link" label={post.title} details={host} onPress={() => openPost(post.id)}>
        <Row>
          <Decoration>
            <IconTile {...eventView.look} size={44} />
          </Decoration>
          <Column grow>
            <Text variant="strong">{post.title}</Text>
            <Text variant="caption" tone="quiet">
              {host}
            </Text>
          </Column>
        </Row>
      </Tappable>
      <EventGlance post={post} />
    </Card>
  );
});
