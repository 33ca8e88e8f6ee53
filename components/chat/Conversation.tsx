import { Chat, type MessageType } from '@flyerhq/react-native-chat-ui';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewToken } from 'react-native';
import { ConnectionNote } from '@/components/lists/ConnectionNote';
import { NoRows } from '@/components/lists/NoRows';
import { Folded } from '@/components/people/Folded';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { isFoldedAway, type Thread } from '@/domain/chat/thread';
import { dotted } from '@/domain/dotted';
import { useAccount } from '@/hooks/account/useAccount';
import { useMarkAsRead } from '@/hooks/chat/useMarkAsRead';
import { useMessages, type ShownMessage } from '@/hooks/chat/useMessages';
import { useSpokenArrivals } from '@/hooks/chat/useSpokenArrivals';
import { useBlockedIds } from '@/hooks/people/useBlockedIds';
import { useNow } from '@/hooks/ui/useNow';
import { useTheme } from '@/hooks/ui/useTheme';
import { dayName } from '@/lib/i18n/chat';
import { formatMoment } from '@/lib/i18n/dates';
import { asChatItems, chatTheme, entryOf } from './chatLibrary';
import { MessageEntry } from './MessageEntry';
import { MessageOptions } from './MessageOptions';

export function Conversation({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const now = useNow();
  const { user } = useAccount();
  const blockedIds = useBlockedIds();
  const messages = useMessages(thread.id);
  useMarkAsRead(thread, messages);
  useSpokenArrivals(thread, messages);
  const items = useMemo(() => asChatItems(messages.rows), [messages.rows]);
  const [menu, setMenu] = useState<{ message: ShownMessage; visible: boolean }>();
  const openMenu = (item: MessageType.Any) => setMenu({ ...entryOf(item), visible: true });
  // A FlatList accepts only one such listener in its life. Seeing the oldest message loads more,
  // which a fast fling relies on: the library drops an `onEndReached` at the very end.
  const [onViewableItemsChanged] = useState(() => (change: { viewableItems: ViewToken[] }) => {
    messages.setVisibleIds(change.viewableItems.map(({ key }) => key));
  });

  function renderEntry(item: MessageType.Any, hasTail: boolean): ReactElement {
    const { message, startsTurn } = entryOf(item);
    const showsSender = thread.kind !== 'direct' && startsTurn;
    const entry = <MessageEntry message={message} showsSender={showsSender} hasTail={hasTail} />;
    if (!isFoldedAway(thread, message, blockedIds)) return entry;
    return <Folded summary={t('chat.folded')}>{entry}</Folded>;
  }

  if (items.length === 0) {
    const hint = t(`chat.readers.${thread.kind}`);
    return (
      <ScrollBody>
        <ConnectionNote of={messages} />
        <NoRows
          of={messages}
          skeleton="row"
          empty={{ icon: 'chatbubble-outline', title: t('chat.noMessages'), hint }}
        />
      </ScrollBody>
    );
  }

  return (
    <>
      <ConnectionNote of={messages} />
      <Chat
        messages={items}
        user={{ id: user.id }}
        theme={chatTheme(theme)}
        renderBubble={({ message, nextMessageInGroup }) =>
          renderEntry(message, !nextMessageInGroup)
        }
        // The library also separates after a pause, and uses this text as a key: it needs the time.
        customDateHeaderText={(moment) =>
          dotted(dayName(moment, now), formatMoment(moment, 'time'))
        }
        onMessagePress={openMenu}
        onMessageLongPress={openMenu}
        isLastPage={!messages.hasMore}
        onEndReached={async () => messages.loadMore()}
        flatListProps={{
          onViewableItemsChanged,
          keyboardShouldPersistTaps: 'handled',
          contentContainerStyle: styles.content,
        }}
        disableImageGallery
        usePreviewData={false}
        // Its own input waits for a keyboard event that Android never sends. Ours is the screen's footer.
        customBottomComponent={() => null}
        onSendPress={() => {}}
      />
      {menu && (
        <MessageOptions
          {...menu}
          message={messages.rows.find(({ id }) => id === menu.message.id) ?? menu.message}
          onClose={() => setMenu({ ...menu, visible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
