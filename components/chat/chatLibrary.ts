/** Tilia's messages and look in the terms of the chat library. */
import {
  defaultTheme,
  type MessageType,
  type Theme as ChatTheme,
} from '@flyerhq/react-native-chat-ui';
import { typography, type Theme } from '@/constants/theme';
import { MINUTE } from '@/domain/durations';
import type { ShownMessage } from '@/hooks/chat/useMessages';

/** The silence after which the library draws a separator. */
const PAUSE = 15 * MINUTE;

interface Entry {
  message: ShownMessage;
  /** Whether it follows someone else's message, or a pause. */
  startsTurn: boolean;
}

/** Every message is of the library's custom type, since one may have both text and a picture. */
export function asChatItems(newestFirst: ShownMessage[]): MessageType.Custom[] {
  return newestFirst.map((message, index) => {
    const { id, authorUserId, createdAt } = message;
    const earlier = newestFirst[index + 1];
    const startsTurn =
      earlier?.authorUserId !== authorUserId || createdAt - earlier.createdAt >= PAUSE;
    const metadata: Entry = { message, startsTurn };
    return { type: 'custom', id, author: { id: authorUserId ?? '' }, createdAt, metadata };
  });
}

export function entryOf(item: MessageType.Any): Entry {
  return item.metadata as Entry;
}

export function chatTheme({ background, primary, quiet }: Theme): ChatTheme {
  return {
    ...defaultTheme,
    colors: { ...defaultTheme.colors, background, primary },
    fonts: {
      ...defaultTheme.fonts,
      dateDividerTextStyle: { ...typography.caption, fontWeight: '600', color: quiet },
    },
  };
}
