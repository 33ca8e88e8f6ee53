import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UpdateHint } from '@/components/lists/UpdateHint';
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
import { noticeText } from '@/domain/notifications/noticeText';
import type { Notification, NotificationCategory } from '@/domain/notifications/notification';
import { useNow } from '@/hooks/ui/useNow';
import { currentTranslator } from '@/lib/i18n';
import { formatAge } from '@/lib/i18n/dates';
import { openLink } from '@/lib/navigation';

const LOOKS: Record<NotificationCategory, Look> = {
  groups: { icon: 'people-outline', tone: 'pink' },
  chat: { icon: 'chatbubbles-outline', tone: 'primary' },
  events: { icon: 'calendar-outline', tone: 'success' },
  feed: { icon: 'chatbubble-outline', tone: 'info' },
  localPosts: { icon: 'newspaper-outline', tone: 'teal' },
  official: { icon: 'shield-checkmark', tone: 'info' },
  answerReminders: { icon: 'help-circle-outline', tone: 'warm' },
  dateReminders: { icon: 'alarm-outline', tone: 'warm' },
  waste: { icon: 'trash-bin-outline', tone: 'neutral' },
  essential: { icon: 'shield-checkmark-outline', tone: 'warm' },
  alert: { icon: 'warning', tone: 'danger' },
  help: { icon: 'help-buoy-outline', tone: 'pink' },
  market: { icon: 'pricetag-outline', tone: 'primary' },
  allClear: { icon: 'checkmark-circle', tone: 'success' },
};

const NEWER_CATEGORY: Look = { icon: 'notifications-outline', tone: 'neutral' };

interface Props {
  notification: Notification;
  isNew: boolean;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  isNew,
}: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { category, link, createdAt } = notification;
  const { headline, body } = noticeText(notification, currentTranslator(), now);
  // What a post is about says more than "New post by…". An alert's headline is its title.
  const leadsWithSubject =
    !!notification.postId &&
    body === notification.detail &&
    category !== 'alert' &&
    category !== 'allClear';
  const [lead, rest] = leadsWithSubject && body ? [body, headline] : [headline, body];
  const isUnknown = notification.kind === 'unknown';
  const age = formatAge(createdAt, now);
  return (
    <Tappable
      role="link"
      label={dotted(headline, body, isUnknown && t('lists.needsUpdate'))}
      details={dotted(isNew && t('notifications.new'), age)}
      onPress={() => openLink(link)}
    >
      <Card edge={isNew ? 'primary' : undefined}>
        <Row gap="md">
          <Decoration>
            <IconTile {...(LOOKS[category] ?? NEWER_CATEGORY)} />
          </Decoration>
          <Column grow gap="xs">
            <Text variant={isNew ? 'strong' : 'body'}>{lead}</Text>
            {rest
              .split('\n')
              .filter(Boolean)
              .map((line, index) => (
                <Text key={index} variant="small" tone="quiet">
                  {line}
                </Text>
              ))}
            {isUnknown && <UpdateHint />}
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
