import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DraftStatus } from '@/components/drafts/DraftStatus';
import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/useAccount';
import type { ShownMessage } from '@/hooks/chat/useMessages';
import { nameOf } from '@/lib/i18n/names';
import { trustedMediaUrl } from '@/lib/media';
import { messageOutbox } from '@/lib/outboxes/messages';
import { Bubble } from './Bubble';
import { Reactions } from './Reactions';

interface Props {
  message: ShownMessage;
  showsSender: boolean;
  hasTail: boolean;
}

/** A message's bubble, with who wrote it above and what went wrong below. */
export const MessageEntry = memo(function MessageEntry(props: Props): ReactElement {
  const { message, showsSender, hasTail } = props;
  const { draft } = message;
  const isOwn = message.authorUserId === useAccount().user.id;

  return (
    <Column role="article" gap="xs" style={isOwn ? styles.own : styles.others}>
      {showsSender && !isOwn && (
        // The bubble's label names the sender.
        <Row aria-hidden>
          <Avatar name={nameOf(message)} uri={trustedMediaUrl(message.authorPhotoUrl)} size={32} />
          <Text variant="small" bold>
            {nameOf(message)}
          </Text>
        </Row>
      )}
      <Bubble message={message} isOwn={isOwn} hasTail={hasTail} />
      <Reactions message={message} />
      {draft?.refusal && (
        <DraftStatus
          draft={draft}
          outbox={messageOutbox}
          onOpen={() => messageOutbox.reopen(draft.id)}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  own: { alignItems: 'flex-end' },
  others: { alignItems: 'flex-start' },
});
