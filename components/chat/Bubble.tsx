import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Fact } from '@/components/ui/Fact';
import { LinkedText } from '@/components/ui/LinkedText';
import { PictureGrid } from '@/components/ui/PictureGrid';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { pictureOf } from '@/domain/chat/message';
import { dotted } from '@/domain/dotted';
import type { ShownMessage } from '@/hooks/chat/useMessages';
import { useDrafts } from '@/hooks/posts/useDrafts';
import { useTheme } from '@/hooks/ui/useTheme';
import { readingOf, topicOf, wordsOf } from '@/lib/i18n/chat';
import { formatMoment } from '@/lib/i18n/dates';
import { guestLabel } from '@/lib/i18n/names';
import { messageOutbox } from '@/lib/outboxes/messages';
import { services } from '@/lib/services';
import { pictureUri } from '@/lib/sync/draft';
import { Quote } from './Quote';

interface Props {
  message: ShownMessage;
  isOwn: boolean;
  hasTail: boolean;
}

function Progress(): string {
  const { t } = useTranslation();
  return t(useDrafts(messageOutbox).stalled ? 'drafts.waiting' : 'drafts.sending');
}

export function Bubble({ message, isOwn, hasTail }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { draft, text, createdAt } = message;
  const unsentPicture = draft?.pictures[0];
  const picture = unsentPicture ? pictureUri(unsentPicture) : pictureOf(message, services().media);
  const topic = topicOf(message);
  const facts = dotted(
    !isOwn && guestLabel(message),
    !!message.revision && !message.deleted && t('chat.edited'),
    formatMoment(createdAt, 'time'),
    isOwn && !draft && t('chat.sent'),
  );
  const colors = isOwn
    ? { backgroundColor: theme.primary, borderColor: theme.primary }
    : { backgroundColor: theme.card, borderColor: theme.border };

  return (
    <Column
      style={[
        styles.bubble,
        colors,
        picture !== null && styles.wide,
        hasTail && (isOwn ? styles.ownTail : styles.tail),
      ]}
    >
      <View role="group" aria-label={readingOf(message, isOwn)}>
        {!!topic && (
          <Text variant="small" tone={isOwn ? 'onPrimary' : 'primary'} bold numberOfLines={2}>
            {topic}
          </Text>
        )}
        {message.quote && <Quote quote={message.quote} tone={isOwn ? 'onPrimary' : 'quiet'} />}
        {picture !== null && (
          <View style={styles.picture}>
            <PictureGrid uris={[picture]} label={t('chat.photo')} />
          </View>
        )}
        {(message.hidden || message.deleted) && (
          <Fact
            icon="eye-off-outline"
            text={wordsOf(message)}
            tone={isOwn ? 'onPrimary' : 'quiet'}
          />
        )}
        {text !== '' && <LinkedText text={text} tone={isOwn ? 'onPrimary' : undefined} />}
      </View>
      <Text variant="caption" tone={isOwn ? 'onPrimary' : 'quiet'} style={styles.facts}>
        {draft && !draft.refusal ? <Progress /> : facts}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    borderRadius: 18,
    borderWidth: 1,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
  },
  tail: { borderBottomLeftRadius: spacing.xs },
  ownTail: { borderBottomRightRadius: spacing.xs },
  wide: { width: 300 },
  picture: { marginVertical: spacing.xs },
  facts: { alignSelf: 'flex-end' },
});
