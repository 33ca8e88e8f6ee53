import {
  getFirestore,
  type CollectionReference,
  type Query,
  type Timestamp,
} from 'firebase-admin/firestore';
import type { Profile, User } from '@/domain/accounts/user';
import type { ChatState } from '@/domain/chat/chatState';
import type { Message } from '@/domain/chat/message';
import type { Thread } from '@/domain/chat/thread';
import type { Comment } from '@/domain/comments/comment';
import type { SignUps } from '@/domain/events/signUps';
import type { Group } from '@/domain/groups/group';
import type { Membership } from '@/domain/groups/membership';
import type { Team } from '@/domain/groups/team';
import type { Block, Notification, NotificationPrefs } from '@/domain/notifications/notification';
import type { Vote } from '@/domain/polls/vote';
import type { Bookmark } from '@/domain/posts/bookmark';
import type { OwnAnswers } from '@/domain/postBase/ownAnswers';
import type { Post } from '@/domain/posts/post';
import type { Municipality, Region } from '@/domain/regions';
import type { WasteZone } from '@/domain/waste/zone';

/** A typed collection. It is a function, because the database exists only once an entry ran. */
export function collection<Data>(name: string): () => CollectionReference<Data> {
  return () => getFirestore().collection(name) as CollectionReference<Data>;
}

export interface Subcollection<Data> {
  of(parentId: string): CollectionReference<Data>;
  /** Across all parents. A filter on it needs a field override in firestore.indexes.json. */
  all(): Query<Data>;
}

export function subcollection<Data>(parent: string, name: string): Subcollection<Data> {
  return {
    of: (parentId) => collection<Data>(`${parent}/${parentId}/${name}`)(),
    all: () => getFirestore().collectionGroup(name) as Query as Query<Data>,
  };
}

// Collections that several areas use. The others are declared in their own area.
export const regions = collection<Region>('regions');
export const municipalities = collection<Municipality>('municipalities');
export const users = collection<User>('users');
export const profiles = collection<Profile>('profiles');
export const posts = collection<Post>('posts');
export const signUps = collection<SignUps>('signUps');
export const ownAnswers = collection<OwnAnswers>('ownAnswers');
export const comments = collection<Comment>('comments');
export const notificationPrefs = collection<Partial<NotificationPrefs>>('notificationPrefs');
export const notifications = subcollection<Notification>('users', 'notifications');
export const blocks = subcollection<Block>('users', 'blocks');
export const bookmarks = subcollection<Bookmark>('users', 'bookmarks');
export const votes = subcollection<Vote>('users', 'votes');
export const threads = collection<Thread>('threads');
export const messages = collection<Message<Timestamp>>('messages');
export const chatStates = collection<ChatState>('chatStates');
export const groups = collection<Group>('groups');
export const memberships = collection<Membership>('memberships');
export const teams = collection<Team>('teams');
export const wasteZones = collection<WasteZone>('wasteZones');

/** Every change to these sets `changedAt`, so that an app can ask for only what its cache lacks. */
export const WITH_CHANGE_TIME = [messages];
