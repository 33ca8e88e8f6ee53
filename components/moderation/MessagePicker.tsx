import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NoRows } from '@/components/lists/NoRows';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { MenuCard } from '@/components/ui/MenuCard';
import { PictureGrid } from '@/components/ui/PictureGrid';
import { RowTexts } from '@/components/ui/RowTexts';
import { Tappable } from '@/components/ui/Tappable';
import { spacing } from '@/constants/theme';
import { pictureOf, type Message } from '@/domain/chat/message';
import { MODERATION_LIMITS } from '@/domain/moderation/calls';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useNarrowedList } from '@/hooks/lists/useNarrowedList';
import { messagesSource } from '@/lib/api/chat';
import { formatMoment } from '@/lib/i18n/dates';
import { services } from '@/lib/services';

interface Props {
  threadId: string;
  senderId: string;
  value: string[];
  onChange: (messageIds: string[]) => void;
}

const hasContent = ({ hidden, deleted }: Message): boolean => !hidden && !deleted;

/** A person's messages in one chat, of which a reporter ticks those to send along. */
export function MessagePicker({ threadId, senderId, value, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const source = messagesSource(threadId, senderId);
  const list = useNarrowedList(useLiveList(source), hasContent, source.pageSize);
  const messages = list.rows;
  if (!list.known) return <NoRows of={list} skeleton="row" />;
  if (messages.length === 0 && !list.hasMore) return null;

  const limit = MODERATION_LIMITS.messages;
  const toggle = (id: string): void =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
  return (
    <Field label={t('reports.messages', { limit: String(limit) })} hint={t('reports.messagesHint')}>
      <MenuCard>
        {messages.map((message) => (
          <MessageChoice
            key={message.id}
            message={message}
            checked={value.includes(message.id)}
            isFull={value.length >= limit}
            onPress={() => toggle(message.id)}
          />
        ))}
        {list.hasMore && (
          <Button variant="quiet" label={t('reports.olderMessages')} onPress={list.loadMore} />
        )}
      </MenuCard>
    </Field>
  );
}

interface ChoiceProps {
  message: Message;
  checked: boolean;
  isFull: boolean;
  onPress: () => void;
}

function MessageChoice({ message, checked, isFull, onPress }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const text = message.text || t('chat.photo');
  const time = formatMoment(message.createdAt, 'dayAndTime');
  const picture = pictureOf(message, services().media);
  return (
    <Column gap="sm" style={styles.choice}>
      <Tappable
        role="checkbox"
        label={text}
        details={time}
        aria-checked={checked}
        disabled={isFull && !checked}
        onPress={onPress}
        style={styles.row}
      >
        <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} tone="primary" />
        <RowTexts title={text} hint={time} />
      </Tappable>
      {picture !== null && <PictureGrid uris={[picture]} label={t('chat.photo')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
