import { threadLink, type Preview, type Thread } from '@/domain/chat/thread';
import type { Notice } from '@/domain/notifications/notification';

export function noticeOfMessage(thread: Thread, message: Preview): Notice {
  const sender = thread.name ? `${message.authorName} (${thread.name})` : `${message.authorName}`;
  return {
    kind: message.text ? 'chatMessage' : 'chatPhoto',
    params: { sender },
    category: 'chat',
    detail: message.text,
    link: threadLink(thread.id),
    actorId: message.authorUserId,
    postId: null,
    threadId: thread.id,
  };
}
