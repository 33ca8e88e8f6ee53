import { getAuth } from 'firebase-admin/auth';
import { withdrawReactions } from '../chat/reactions';
import { blocks, notifications, users } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { deleteSome, STEP_SIZE } from '../core/paging';
import { releasePlaces } from '../events/releasePlaces';
import { leaveAllGroups } from '../groups/succession';
import { reports } from '../moderation/collections';
import { restampBylines } from '../people/restampBylines';
import { withdrawThanks } from '../posts/thankPost';
import { eraseCases } from './eraseCases';
import { erasePictures } from './erasePictures';
import { eraseComments, erasePosts, eraseResponses } from './eraseWritings';
import { PERSONAL_DATA } from './personalData';
import type { Erasure, Stage } from './stage';

/** Runs after their own events are cancelled, or someone would be promoted into one of those. */
const leaveGroupsAndPlaces: Stage = async ({ userId }, { tx }) => {
  enqueue(tx, leaveAllGroups, { userId });
  enqueue(tx, releasePlaces, { userId });
  return false;
};

const becomeFormerMember: Stage = async ({ userId }, { tx }) => {
  enqueue(tx, restampBylines, { userId });
  return false;
};

const deleteOwnDocuments: Stage = ({ userId }, { tx }) =>
  deleteSome(tx, [
    ...Object.values(PERSONAL_DATA).flatMap(({ isDeleted, of }) => (isDeleted ? [of(userId)] : [])),
    blocks.all().where('id', '==', userId),
  ]);

const withdrawNotices: Stage = ({ userId }, { tx }) =>
  deleteSome(tx, [notifications.all().where('actorId', '==', userId)]);

const withdrawThanksAndReports: Stage = async ({ userId }, { tx }) => {
  const [hadThanks, made] = await Promise.all([
    withdrawThanks(tx, userId),
    tx.query(reports().where('reporterId', '==', userId).limit(STEP_SIZE)),
  ]);
  made.forEach(({ ref }) => tx.update(ref, { reporterId: null, reason: '' }));
  return hadThanks || made.length > 0;
};

const deleteIdentity: Stage = async ({ userId, isLastSweep }, { tx }) => {
  // Unlike `deleteUser`, this accepts an id that is already gone. It returns its failures.
  const [failure] = (await getAuth().deleteUsers([userId])).errors;
  if (failure) throw failure.error;
  if (isLastSweep) tx.delete(users().doc(userId));
  return false;
};

/**
 * In order. Waiting jobs store these names, so renaming one takes a migration. The identity comes
 * last, so that an outage of Firebase Auth holds nothing else up.
 */
const STAGES: Record<string, Stage> = {
  posts: erasePosts,
  groupsAndPlaces: leaveGroupsAndPlaces,
  comments: eraseComments,
  cases: eraseCases,
  bylines: becomeFormerMember,
  ownDocuments: deleteOwnDocuments,
  notices: withdrawNotices,
  thanksAndReports: withdrawThanksAndReports,
  responses: eraseResponses,
  reactions: ({ userId }, { tx }) => withdrawReactions(tx, userId),
  pictures: erasePictures,
  identity: deleteIdentity,
};

export const eraseAccount: JobKind<Erasure> = {
  name: 'eraseAccount',
  async step(erasure, context) {
    const names = Object.keys(STAGES);
    const index = erasure.stage === null ? 0 : names.indexOf(erasure.stage);
    const stage = Object.values(STAGES)[index];
    if (!stage) throw new Error(`An erasure has no stage ${erasure.stage}`);
    if (await stage(erasure, context)) return erasure;
    const next = names[index + 1];
    return next ? { ...erasure, stage: next } : null;
  },
};
