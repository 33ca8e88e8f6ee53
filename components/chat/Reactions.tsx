import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import type { Message } from '@/domain/chat/message';
import { EMOJIS, type Emoji } from '@/domain/chat/reaction';
import { useReactions } from '@/hooks/chat/useReactions';
import { useTheme } from '@/hooks/ui/useTheme';

/** Each emoji with its count, under a bubble. */
export function Reactions({ message }: { message: Message }): ReactElement | null {
  const { counts } = useReactions(message);
  const { tint } = useTheme().tones.primary;
  const chosen = EMOJIS.filter((emoji) => counts[emoji]);
  if (chosen.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {chosen.map((emoji) => (
        <View key={emoji} style={[styles.count, { backgroundColor: tint }]}>
          <Text variant="small">{`${emoji} ${counts[emoji]}`}</Text>
        </View>
      ))}
    </Row>
  );
}

/** Choosing one's own reaction again takes it back. */
export function ReactionChoice({
  message,
  onChosen,
}: {
  message: Message;
  onChosen: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { primary } = useTheme();
  const { own, react } = useReactions(message);

  function choose(emoji: Emoji): void {
    react(emoji === own ? null : emoji);
    onChosen();
  }

  return (
    <Row role="radiogroup" aria-label={t('chat.react')} wrap spread gap="xs">
      {EMOJIS.map((emoji) => (
        <Tappable
          key={emoji}
          role="radio"
          label={emoji}
          aria-checked={emoji === own}
          onPress={() => choose(emoji)}
          style={[styles.emoji, emoji === own && { backgroundColor: primary }]}
        >
          <Text variant="title">{emoji}</Text>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.full },
  emoji: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
