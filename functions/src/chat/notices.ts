import { threadLink, type Preview, type Thread } from '@/domain/chat/thread';
import type { Notice } from '@/domain/notifications/notification';

export function noticeOfMessage(thread: Thread, message: Preview): Notice {
  const sender = thread.name ? `${message.authorName} (${thread.name})` : `${message.authorName}`;
  const headline = message.text
    ? { en: sender, de: sender, fr: sender, it: sender }
    : {
        en: `${sender} sent a photo`,
        de: `${sender} hat ein Foto geschickt`,
        fr: `${sender} a envoyé une photo`,
        it: `${sender} ha inviato una foto`,
      };
  return {
    category: 'chat',
    headline,
    detail: message.text,
    link: threadLink(thread.id),
    actorId: message.authorUserId,
    postId: null,
    threadId: thread.id,
  };
}
