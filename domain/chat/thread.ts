import { audience, editorAudiences, memberAudiences } from '../accounts/audiences';
import { livesIn, type User } from '../accounts/user';
import type { Byline } from '../byline';
import { excerpt } from '../text';

/** What the list of chats shows of a message. One with only a picture has no text. */
export interface Preview extends Byline {
  text: string;
  hidden?: boolean;
  deleted?: boolean;
}

const PREVIEW_LENGTH = 120;

export const previewText = (text: string): string => excerpt(text, PREVIEW_LENGTH);

/** `threads/{id}`: everything that its row in the list of chats shows. */
export interface Thread {
  id: string;
  kind: 'direct' | 'group' | 'team' | 'inbox';
  /**
   * Two people, a group, a team, or a person and a group's editors. Access follows the user
   * document, and so ends at once.
   */
  audiences: string[];
  /** The two sides of a direct chat, or whoever wrote to an inbox. */
  people: Byline[];
  /** The help or market post that was last written about, or that a new chat was opened about. */
  postId: string | null;
  /** The group for which one side answers while living elsewhere. It lets the two write. */
  contactOf?: string;
  /** The name of the group or team. */
  name: string | null;
  groupId: string | null;
  messageCount: number;
  lastMessage: Preview | null;
  /** 0 keeps a direct chat or an enquiry out of all lists until someone has written. */
  activeAt: number;
}

export const EMPTY_THREAD: Omit<Thread, 'id' | 'kind' | 'audiences'> = {
  people: [],
  postId: null,
  name: null,
  groupId: null,
  messageCount: 0,
  lastMessage: null,
  activeAt: 0,
};

export const threadIdOf = {
  direct: (userId: string, otherId: string): string =>
    ['direct', ...[userId, otherId].sort()].join('_'),
  group: (groupId: string): string => `group_${groupId}`,
  team: (teamId: string): string => `team_${teamId}`,
  inbox: (key: string): string => `inbox_${key}`,
};

/** With a post, what the person then writes is marked as being about it. */
export function threadLink(threadId: string, postId?: string | null): `/chat/${string}` {
  return postId ? `/chat/${threadId}?about=${postId}` : `/chat/${threadId}`;
}

/** Residents of one region may write to each other, and so may the members of a group. */
export function mayChat(one: User, other: User): boolean {
  const areNeighbours = livesIn(one, other.regionId) && livesIn(other, one.regionId);
  return areNeighbours || Object.keys(one.groups).some((groupId) => groupId in other.groups);
}

export function chatAudiences(user: User): string[] {
  return [audience.user(user.id), ...memberAudiences(user), ...editorAudiences(user)];
}

/** The other side of a direct chat, or for an editor the sender of an enquiry. */
export function partnerIn(thread: Thread, userId: string): Byline | undefined {
  return thread.people.find(({ authorUserId }) => authorUserId !== userId);
}

/**
 * A block cannot keep someone from writing in or to a group, so their words are folded away there.
 * An editor's answer is the group's word, which no block silences.
 */
export function isFoldedAway(thread: Thread, sender: Byline, blockedIds: string[]): boolean {
  const isAnswer =
    thread.kind === 'inbox' && sender.authorUserId !== thread.people[0]?.authorUserId;
  if (thread.kind === 'direct' || isAnswer) return false;
  return blockedIds.some((userId) => userId === sender.authorUserId);
}
