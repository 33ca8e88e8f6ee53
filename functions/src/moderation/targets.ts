import {
  audience,
  audiencesWhenShown,
  isGroupAudience,
  sharesAudience,
} from '@/domain/accounts/audiences';
import { municipalityOf, type Profile, type User } from '@/domain/accounts/user';
import { FORMER_MEMBER } from '@/domain/byline';
import type { Place } from '@/domain/moderation/case';
import { evidenceOfMessage, plainEvidence } from '@/domain/moderation/report';
import type { Target, TargetType } from '@/domain/moderation/report';
import { isShown } from '@/domain/postBase/basePost';
import { isUnlisted } from '@/domain/postBase/schedule';
import type { Post } from '@/domain/posts/post';
import {
  caseTargetOfComment,
  caseTargetOfPost,
  type CaseTarget,
  type Change,
} from '../cases/cases';
import { cases, casesAbout } from '../cases/collections';
import { readWholeMessage } from '../chat/hiddenMessages';
import { readByline } from '../core/bylines';
import { comments, posts, profiles, threads, users } from '../core/collections';
import { areaOf } from '../posts/postAreas';
import { reports } from './collections';

export interface FoundTarget extends CaseTarget {
  /** Who sees it while it is not hidden. */
  audiences: string[];
  isHidden?: boolean;
}

type Reader = (id: string, change: Change) => Promise<Omit<FoundTarget, keyof Target> | undefined>;

/** The target as it is now, whoever asks. Undefined if it has been deleted. */
export async function readTarget(
  { targetType, targetId }: Target,
  change: Change,
): Promise<FoundTarget | undefined> {
  const found = await READERS[targetType](targetId, change);
  return found && { ...found, targetType, targetId };
}

export function isVisibleTo(user: User, { audiences, isHidden }: FoundTarget): boolean {
  return !isHidden && sharesAudience(user.audiences, audiences);
}

function readersOf(post: Post): string[] {
  return isUnlisted(post) ? [] : audiencesWhenShown(post);
}

const readPost: Reader = async (id, { tx, now }) => {
  const post = await tx.get(posts().doc(id));
  if (!post) return undefined;
  return {
    ...caseTargetOfPost(post),
    audiences: readersOf(post),
    isHidden: !isShown(post),
    isAlert: areaOf(post.type).isUrgent?.(post, now),
  };
};

const readComment: Reader = async (id, { tx }) => {
  const comment = await tx.get(comments().doc(id));
  const post = comment && (await tx.get(posts().doc(comment.postId)));
  if (!post) return undefined;
  const isHidden = comment.hidden || !isShown(post);
  return { ...caseTargetOfComment(comment, post), audiences: readersOf(post), isHidden };
};

function placeOf({ regionId, municipalityId, hostMunicipalityId }: Profile): Place {
  return {
    regionId,
    municipalityId: municipalityOf({ homeMunicipalityId: municipalityId, hostMunicipalityId }),
  };
}

const readPerson: Reader = async (id, change) => {
  const { tx, services } = change;
  const [profile, account, author] = await Promise.all([
    tx.get(profiles().doc(id)),
    tx.get(users().doc(id)),
    readByline(id, services),
  ]);
  if (!profile) return readFormerMember(id, change);
  const place = placeOf(profile);
  const fellowMembers = account?.audiences.filter(isGroupAudience) ?? [];
  return {
    author,
    place,
    audiences: [
      audience.region(place.regionId),
      audience.moderators(place.municipalityId),
      ...fellowMembers,
    ],
    evidence: plainEvidence('profile', profile.bio, author.authorPhotoUrl),
    mustNotBeQuoted: account?.role === 'moderator',
  };
};

/** The moderators of a case that has outlasted its author's account can still suspend the number. */
const readFormerMember: Reader = async (id, { tx }) => {
  const [place] = (await tx.query(casesAbout(id).limit(1))).map((doc) => doc.data());
  if (!place) return undefined;
  const author = { ...FORMER_MEMBER, authorUserId: id };
  return { author, place, audiences: place.audiences, evidence: plainEvidence('profile') };
};

/** A reported message is seen by that report's moderators too. */
const readMessage: Reader = async (id, { tx, services }) => {
  const message = await readWholeMessage(tx, id);
  if (!message) return undefined;
  const [thread, [report]] = await Promise.all([
    tx.get(threads().doc(message.threadId)),
    tx.query(reports().where('evidence.messageId', '==', id).limit(1)),
  ]);
  const sendersCase = report && (await tx.get(cases().doc(report.data().caseId)));
  const { authorUserId, hidden } = message;
  const sender = !sendersCase && authorUserId && (await tx.get(profiles().doc(authorUserId)));
  const place = sendersCase ?? (sender && placeOf(sender));
  if (!thread || !place) return undefined;
  return {
    author: sendersCase ?? message,
    place,
    audiences: [...thread.audiences, ...(sendersCase?.audiences ?? [])],
    evidence: evidenceOfMessage(message, services.media),
    isHidden: hidden,
  };
};

const READERS: Record<TargetType, Reader> = {
  post: readPost,
  comment: readComment,
  user: readPerson,
  message: readMessage,
};
