import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATE_LOOKS, TOPIC_LOOKS } from '@/components/inbox/looks';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, labelWithBadge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { Decoration } from '@/components/ui/Decoration';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import type { Look } from '@/constants/ui';
import { isEnquiry } from '@/domain/chat/enquiry';
import { partnerIn, threadLink, type Thread } from '@/domain/chat/thread';
import { dotted } from '@/domain/dotted';
import { useAccount } from '@/hooks/account/useAccount';
import { useDetailLink } from '@/hooks/navigation/useDetailLink';
import { useBlockedIds } from '@/hooks/people/useBlockedIds';
import { useNow } from '@/hooks/ui/useNow';
import { useTheme } from '@/hooks/ui/useTheme';
import { previewOf, timeOrDay, titleOf } from '@/lib/i18n/chat';
import { standingOf, subjectOf } from '@/lib/i18n/inbox';
import { trustedMediaUrl } from '@/lib/media';

const PICTURE_SIZE = 52;

function lookOf(thread: Thread): Look {
  if (isEnquiry(thread)) return TOPIC_LOOKS[thread.topic];
  if (thread.kind === 'team') return { icon: 'flag-outline', tone: 'teal' };
  return { icon: 'people-outline', tone: 'primary' };
}

interface Props {
  thread: Thread;
  unread: number;
  muted: boolean;
}

export const ThreadRow = memo(function ThreadRow({ thread, unread, muted }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const title = titleOf(thread, user);
  const blockedIds = useBlockedIds();
  const enquiry = isEnquiry(thread) ? thread : undefined;
  const preview = enquiry ? subjectOf(enquiry, blockedIds) : previewOf(thread, user.id, blockedIds);
  const time = timeOrDay(thread.activeAt, useNow());
  const photo = trustedMediaUrl(partnerIn(thread, user.id)?.authorPhotoUrl);
  const { isOpen, open } = useDetailLink(threadLink(thread.id));
  const { card } = useTheme();

  return (
    <Tappable
      role="link"
      label={labelWithBadge(title, unread)}
      details={dotted(preview, enquiry && standingOf(enquiry), time, muted && t('chat.muted'))}
      onPress={open}
      style={[styles.row, isOpen && [styles.open, { backgroundColor: card }]]}
    >
      <Decoration>
        {thread.kind === 'direct' ? (
          <Avatar name={title} uri={photo} size={PICTURE_SIZE} />
        ) : (
          <IconTile round {...lookOf(thread)} size={PICTURE_SIZE} />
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
        {enquiry && (
          <View style={styles.standing}>
            <StatusPill {...STATE_LOOKS[enquiry.state]} label={standingOf(enquiry)} />
          </View>
        )}
      </Column>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: spacing.xs },
  open: { marginHorizontal: -6, paddingHorizontal: 6, borderRadius: radius.lg },
  standing: { paddingTop: spacing.xs },
  time: { flexShrink: 0 },
  wide: { flex: 1 },
});
