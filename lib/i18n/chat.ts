import type { User } from '@/domain/accounts/user';
import { isEnquiry } from '@/domain/chat/enquiry';
import type { Message } from '@/domain/chat/message';
import { isFoldedAway, partnerIn, type Preview, type Thread } from '@/domain/chat/thread';
import { dotted } from '@/domain/dotted';
import { dayOf } from '@/domain/time/days';
import { i18n } from '.';
import { formatMoment } from './dates';
import { nameOf } from './names';

export function titleOf(thread: Thread, reader: User): string {
  const { kind, name, groupId } = thread;
  const partner = partnerIn(thread, reader.id);
  if (partner || !groupId) return nameOf(partner);
  // Every club has its committee, so a team's name alone does not say which.
  return dotted(name, kind === 'team' && reader.groups[groupId]?.name);
}

/** What kind of chat it is. An editor also learns in whose name they answer. */
export function kindOf(thread: Thread, reader: User): string | undefined {
  if (isEnquiry(thread)) {
    return dotted(
      i18n.t(`inbox.topics.${thread.topic}`),
      partnerIn(thread, reader.id) && thread.name,
    );
  }
  const { kind } = thread;
  return kind === 'group' || kind === 'team' ? i18n.t(`chat.kinds.${kind}`) : undefined;
}

export function wordsOf({ text, hidden, deleted }: Preview): string {
  if (hidden) return i18n.t('chat.hidden');
  return deleted ? i18n.t('chat.deleted') : text || i18n.t('chat.photo');
}

export function previewOf(thread: Thread, readerId: string, blockedIds: string[]): string {
  const { lastMessage } = thread;
  if (!lastMessage) return i18n.t('chat.noMessages');
  if (lastMessage.hidden || lastMessage.deleted) return wordsOf(lastMessage);
  if (isFoldedAway(thread, lastMessage, blockedIds)) return i18n.t('chat.folded');
  const text = wordsOf(lastMessage);
  if (lastMessage.authorUserId === readerId) return i18n.t('chat.youSaid', { text });
  if (thread.kind === 'direct') return text;
  return i18n.t('chat.someoneSaid', { name: nameOf(lastMessage), text });
}

export function topicOf({ postTitle }: Message): string | undefined {
  return postTitle && i18n.t('chat.aboutTitle', { title: postTitle });
}

/** For someone who cannot see on which side a bubble stands. */
export function readingOf(message: Message, isOwn: boolean): string {
  const words = message.hidden || message.deleted ? wordsOf(message) : message.text;
  const text = dotted(message.imageUrl && i18n.t('chat.photo'), words, topicOf(message));
  if (isOwn) return i18n.t('chat.youSaid', { text });
  return i18n.t('chat.someoneSaid', { name: nameOf(message), text });
}

const RECENT_DAYS = 180;

export function dayName(moment: number, now: number): string {
  if (moment >= dayOf(now)) return i18n.t('chat.today');
  if (moment >= dayOf(now, -1)) return i18n.t('chat.yesterday');
  return formatMoment(moment, moment >= dayOf(now, -RECENT_DAYS) ? 'day' : 'date');
}

export function timeOrDay(moment: number, now: number): string {
  return moment >= dayOf(now) ? formatMoment(moment, 'time') : dayName(moment, now);
}
