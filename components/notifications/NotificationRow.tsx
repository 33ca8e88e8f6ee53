import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Decoration } from '@/components/ui/Decoration';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Look } from '@/constants/ui';
import { dotted } from '@/domain/dotted';
import {
  detailIn,
  type Notification,
  type NotificationCategory,
} from '@/domain/notifications/notification';
import { useAccount } from '@/hooks/account/useAccount';
import { useNow } from '@/hooks/ui/useNow';
import { formatAge } from '@/lib/i18n/dates';
import { openLink } from '@/lib/navigation';

const LOOKS: Record<NotificationCategory, Look> = {
  groups: { icon: 'people-outline', tone: 'pink' },
  chat: { icon: 'chatbubbles-outline', tone: 'primary' },
  events: { icon: 'calendar-outline', tone: 'success' },
  feed: { icon: 'chatbubble-outline', tone: 'info' },
  localPosts: { icon: 'newspaper-outline', tone: 'teal' },
  waste: { icon: 'trash-bin-outline', tone: 'neutral' },
  essential: { icon: 'shield-checkmark-outline', tone: 'warm' },
  alert: { icon: 'warning', tone: 'danger' },
  allClear: { icon: 'checkmark-circle', tone: 'success' },
};

interface Props {
  notification: Notification;
  isNew: boolean;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  isNew,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useAccount().user;
  const { category, link, createdAt } = notification;
  const headline = notification.headline[language];
  const detail = detailIn(language, notification);
  const age = formatAge(createdAt, useNow());
  return (
    <Tappable
      role="link"
      label={dotted(headline, detail)}
      details={dotted(isNew && t('notifications.new'), age)}
      onPress={() => openLink(link)}
    >
      <Card edge={isNew ? 'primary' : undefined}>
        <Row gap="md">
          <Decoration>
            <IconTile {...LOOKS[category]} />
          </Decoration>
          <Column grow gap="xs">
            <Text variant={isNew ? 'strong' : 'body'}>{headline}</Text>
            {detail !== '' && (
              <Text variant="small" tone="quiet">
                {detail}
              </Text>
            )}
            <Row spread wrap>
              <Text variant="caption" tone="quiet">
                {age}
              </Text>
              {isNew && <StatusPill tone="primary" label={t('notifications.new')} />}
            </Row>
          </Column>
        </Row>
      </Card>
    </Tappable>
  );
});
