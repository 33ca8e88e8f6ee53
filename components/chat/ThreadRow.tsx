import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { Decoration } from '@/components/ui/Decoration';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { partnerIn, threadLink, type Thread } from '@/domain/chat/thread';
import { dotted } from '@/domain/dotted';
import { useAccount } from '@/hooks/account/useAccount';
import { useDetailLink } from '@/hooks/navigation/useDetailLink';
import { useBlockedIds } from '@/hooks/people/useBlockedIds';
import { useNow } from '@/hooks/ui/useNow';
import { useTheme } from '@/hooks/ui/useTheme';
import { previewOf, timeOrDay, titleOf } from '@/lib/i18n/chat';
import { storePicture } from '@/lib/media';

const PICTURE_SIZE = 52;
const TILES = {
  group: { icon: 'people-outline', tone: 'primary' },
  team: { icon: 'flag-outline', tone: 'teal' },
} as const;

interface Props {
  thread: Thread;
  unread: number;
  muted: boolean;
}

export const ThreadRow = memo(function ThreadRow({ thread, unread, muted }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const title = titleOf(thread, user);
  const preview = previewOf(thread, user.id, useBlockedIds());
  const time = timeOrDay(thread.activeAt, useNow());
  const photo = storePicture(partnerIn(thread, user.id)?.authorPhotoUrl);
  const { isOpen, open } = useDetailLink(threadLink(thread.id));
  const { card } = useTheme();

  return (
    <Tappable
      role="link"
      label={unread > 0 ? t('kit.withBadge', { label: title, badge: unread }) : title}
      details={dotted(preview, time, muted && t('chat.muted'))}
      onPress={open}
      style={[styles.row, isOpen && [styles.open, { backgroundColor: card }]]}
    >
      <Decoration>
        {thread.kind === 'direct' ? (
          <Avatar name={title} uri={photo} size={PICTURE_SIZE} />
        ) : (
          <IconTile round {...TILES[thread.kind]} size={PICTURE_SIZE} />
        )}
      </Decoration>
      <Column grow>
        <Row>
          <Text variant="strong" numberOfLines={2} style={styles.wide}>
            {title}
          </Text>
          <Text variant="caption" tone={unread > 0 ? 'primary' : 'quiet'} style={styles.time}>
            {time}
          </Text>
        </Row>
        <Row>
          <Text
            variant="small"
            tone={unread > 0 ? undefined : 'quiet'}
            numberOfLines={2}
            style={styles.wide}
          >
            {preview}
          </Text>
          {muted && <Icon name="notifications-off-outline" size={16} tone="quiet" />}
          {unread > 0 && <Badge count={unread} />}
        </Row>
      </Column>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: spacing.xs },
  open: { marginHorizontal: -6, paddingHorizontal: 6, borderRadius: radius.lg },
  time: { flexShrink: 0 },
  wide: { flex: 1 },
});
