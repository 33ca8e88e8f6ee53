import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Text } from '@/components/ui/Text';
import { EMOJIS, type Emoji, type Message } from '@/domain/chat/message';
import { groupBy } from '@/domain/groupBy';
import { useReactions } from '@/hooks/chat/useReactions';

/** Each emoji with its count, under a bubble. */
export function Reactions({ message }: { message: Message }): ReactElement | null {
  const { reactions } = useReactions(message);
  if (reactions.length === 0) return null;
  const counts = groupBy(reactions, ({ emoji }) => emoji).map(
    (alike) => `${alike[0]?.emoji} ${alike.length}`,
  );
  return <Text variant="small">{counts.join('   ')}</Text>;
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
  const { own, react } = useReactions(message);

  function choose(emoji: Emoji): void {
    react(emoji === own ? null : emoji);
    onChosen();
  }

  return (
    <ChoiceChips
      label={t('chat.react')}
      options={EMOJIS.map((value) => ({ value, label: value }))}
      value={own}
      onChange={choose}
    />
  );
}
