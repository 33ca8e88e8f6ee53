/** Where Tilia holds something about a person. Export and erasure both work from this table. */
import { FieldPath, getFirestore, type DocumentData, type Query } from 'firebase-admin/firestore';
import { audience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { feedKeysOfUser } from '../calendars/feedKeys';
import { exportedAnswer, exportedShifts } from '../events/exported';
import { exportedNotification, exportedPost } from './exported';

interface PersonalData {
  collection: string;
  of(userId: string): Query;
  /** What of a document goes into the export, if anything. The rest is other people's, or a secret. */
  shown: ((data: DocumentData, user: User) => unknown) | null;
  /** Otherwise a stage of `eraseAccount` takes the person out of it. */
  isDeleted: boolean;
}

type Options = Partial<Pick<PersonalData, 'shown' | 'isDeleted'>>;

function byField(name: string, field: string | FieldPath, options: Options = {}): PersonalData {
  const of = (userId: string): Query => getFirestore().collection(name).where(field, '==', userId);
  return { collection: name, of, shown: (data) => data, isDeleted: true, ...options };
}

const byId = (name: string, options?: Options): PersonalData =>
  byField(name, FieldPath.documentId(), options);

function underUser(name: string, options?: Options): PersonalData {
  return {
    ...byId(name, options),
    of: (userId) => getFirestore().collection(`users/${userId}/${name}`),
  };
}

function listedIn(
  name: string,
  list: string,
  shown: PersonalData['shown'],
  entryOf = (userId: string) => userId,
): PersonalData {
  const of = (userId: string): Query =>
    getFirestore().collection(name).where(list, 'array-contains', entryOf(userId));
  return { collection: name, of, shown, isDeleted: false };
}

function only(...fields: string[]): PersonalData['shown'] {
  return (data) => Object.fromEntries(fields.map((field) => [field, data[field]]));
}

const STAYS = { isDeleted: false };

export const PERSONAL_DATA: Record<string, PersonalData> = {
  account: byId('users', STAYS),
  profile: byId('profiles'),
  phoneNumbers: byField('phoneNumbers', 'userId'),
  notificationPrefs: byId('notificationPrefs'),
  pushTokens: byField('pushTokens', 'userId'),
  calendarLinks: { ...byId('feedKeys', { shown: only('kind') }), of: feedKeysOfUser },
  notifications: underUser('notifications', { shown: exportedNotification }),
  blocks: underUser('blocks'),
  bookmarks: underUser('bookmarks'),
  loans: byField('loanParties', 'userId'),
  votes: underUser('votes', STAYS),
  namedVotes: byField('namedVotes', 'userId'),
  posts: byField('posts', 'authorUserId', { ...STAYS, shown: exportedPost }),
  // A copy follows its post, also when its author leaves.
  postsInSearch: {
    ...byField('posts', 'authorUserId', { ...STAYS, shown: null }),
    collection: 'searchEntries',
  },
  comments: byField('comments', 'authorUserId', STAYS),
  pictures: byField('pictures', 'ownerId', STAYS),
  thanks: byField('thanks', 'userId', { ...STAYS, shown: ({ postId }) => ({ id: postId }) }),
  shifts: byField('attendance', 'userId', { ...STAYS, shown: exportedShifts }),
  // Each person whom an event's sign-ups name has an `attendance` that leads there.
  answers: {
    ...byField('attendance', 'userId', { ...STAYS, shown: exportedAnswer }),
    collection: 'signUps',
  },
  recentAnswers: byId('ownAnswers'),
  attendance: byField('attendance', 'userId', STAYS),
  memberships: byField('memberships', 'userId', STAYS),
  contactPersonOf: byField('groups', 'contactUserId', { ...STAYS, shown: only('id', 'name') }),
  chats: listedIn('threads', 'audiences', only('id', 'messageCount'), audience.user),
  enquiriesHandled: byField('threads', 'handler.authorUserId', {
    ...STAYS,
    shown: only('id', 'groupId', 'state'),
  }),
  chatState: byId('chatStates'),
  messages: byField('messages', 'authorUserId', {
    ...STAYS,
    shown: ({ quote, reactionCounts, changedAt, ...message }) => ({
      ...message,
      createdAt: message.createdAt.toMillis(),
    }),
  }),
  reactions: byField('reactions', 'userId', { ...STAYS, shown: only('messageId', 'emoji') }),
  hiddenMessages: byField('hiddenMessages', 'authorUserId'),
  blockedNumbers: listedIn('formerNumbers', 'blockerIds', ({ expiresAt }) => ({
    until: expiresAt.toMillis(),
  })),
  reportsMade: byField('reports', 'reporterId', {
    ...STAYS,
    shown: only('targetType', 'targetId', 'topic', 'reason', 'state', 'createdAt'),
  }),
  // An open report could give its reporter away. What was decided is in the decisions.
  reportedContent: byField('cases', 'authorUserId', { ...STAYS, shown: null }),
  moderationSteps: byField('caseLog', 'authorUserId', {
    ...STAYS,
    shown: only('step', 'createdAt'),
  }),
  moderationDecisions: byField('decisions', 'userId'),
};

/** These name nobody: they hold no person's data, or only a digest or a code that expires. */
export const IMPERSONAL_COLLECTIONS = [
  'regions',
  'municipalities',
  'teams',
  'invitations',
  'wasteZones',
  'alertReach',
  'pageCache',
  'tombstones',
  'salts',
  'wordLists',
  'rateCounters',
  'smsCodes',
  'jobs',
  'migrations',
  'probes',
  'heartbeats',
];
