/** Where Tilia holds something about a person. Export and erasure both work from this table. */
import { FieldPath, getFirestore, type DocumentData, type Query } from 'firebase-admin/firestore';

import { audience } from '@/domain/audiences';

import { feedKeysOfUser } from '../calendars/feedKeys';
import { shiftsIn, shownOfPost } from './shownOfPost';

interface Holding {
  collection: string;
  of(userId: string): Query;
  /** What of a document goes into the export. The rest is other people's, or a secret. */
  shown: ((data: DocumentData, userId: string) => unknown) | null;
  /** Otherwise a stage of `eraseAccount` takes the person out of it. */
  isDeleted: boolean;
}

type Options = Partial<Pick<Holding, 'shown' | 'isDeleted'>>;

function holding(name: string, field: string | FieldPath, options: Options = {}): Holding {
  const of = (userId: string): Query => getFirestore().collection(name).where(field, '==', userId);
  return { collection: name, of, shown: (data) => data, isDeleted: true, ...options };
}

const byId = (name: string, options?: Options): Holding =>
  holding(name, FieldPath.documentId(), options);

function underUser(name: string, options?: Options): Holding {
  return {
    ...byId(name, options),
    of: (userId) => getFirestore().collection(`users/${userId}/${name}`),
  };
}

function listedIn(
  name: string,
  list: string,
  shown: Holding['shown'],
  entryOf = (userId: string) => userId,
): Holding {
  const of = (userId: string): Query =>
    getFirestore().collection(name).where(list, 'array-contains', entryOf(userId));
  return { collection: name, of, shown, isDeleted: false };
}

function only(...fields: string[]): Holding['shown'] {
  return (data) => Object.fromEntries(fields.map((field) => [field, data[field]]));
}

const STAYS = { isDeleted: false };

export const HOLDINGS: Record<string, Holding> = {
  account: byId('users', STAYS),
  profile: byId('profiles'),
  phoneNumbers: holding('phoneNumbers', 'userId'),
  notificationPrefs: byId('notificationPrefs'),
  pushTokens: holding('pushTokens', 'userId'),
  calendarLinks: { ...byId('feedKeys', { shown: only('kind') }), of: feedKeysOfUser },
  notifications: underUser('notifications', {
    shown: only('headline', 'detail', 'read', 'createdAt'),
  }),
  blocks: underUser('blocks'),
  votes: underUser('votes', STAYS),
  posts: holding('posts', 'authorUserId', { ...STAYS, shown: shownOfPost }),
  comments: holding('comments', 'authorUserId', STAYS),
  pictures: holding('pictures', 'ownerId', STAYS),
  thanks: listedIn('posts', 'thankerIds', only('id')),
  shifts: listedIn('posts', 'event.helperIds', shiftsIn),
  attendance: holding('attendance', 'userId', STAYS),
  memberships: holding('memberships', 'userId', STAYS),
  contactPersonOf: holding('groups', 'contactUserId', { ...STAYS, shown: only('id', 'name') }),
  chats: listedIn('threads', 'audiences', only('id', 'messageCount'), audience.user),
  chatState: byId('chatStates'),
  messages: holding('messages', 'authorUserId', {
    ...STAYS,
    shown: (message) => ({ ...message, createdAt: message.createdAt.toMillis() }),
  }),
  reportsMade: holding('reports', 'reporterId', {
    ...STAYS,
    shown: only('targetType', 'targetId', 'reason', 'state', 'createdAt'),
  }),
  // An open report could give its reporter away. What was decided is in the decisions.
  reportedContent: holding('cases', 'authorUserId', { ...STAYS, shown: null }),
  moderationSteps: holding('caseLog', 'authorUserId', {
    ...STAYS,
    shown: only('step', 'createdAt'),
  }),
  moderationDecisions: holding('decisions', 'userId'),
};

/** These name nobody: they hold no person's data, or only a digest or a code that expires. */
export const IMPERSONAL_COLLECTIONS = [
  'regions',
  'municipalities',
  'teams',
  'wasteZones',
  'searchEntries',
  'tombstones',
  'serverKeys',
  'suspendedNumbers',
  'rateCounters',
  'smsCodes',
  'jobs',
];
