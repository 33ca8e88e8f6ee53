import { audiencesWhenShown, sharesAudience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import type { Byline } from '@/domain/byline';
import { pictureOf } from '@/domain/chat/message';
import type { ReportSubject } from '@/domain/moderation/calls';
import { evidenceOfPost, type Evidence } from '@/domain/moderation/report';
import { isAlert } from '@/domain/news/alert';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { readByline } from '../core/bylines';
import type { ResidentContext } from '../core/callable';
import { comments, messages, posts, profiles, threads, users } from '../core/collections';
import type { Transaction } from '../core/transaction';

/** What was reported, whose it is, and where it belongs. */
export interface Finding {
  author: Byline;
  place: Pick<Post, 'regionId' | 'municipalityId'>;
  evidence: Evidence;
  isAlert?: boolean;
  /** A moderator reads the case about themselves, where a message would give its reporter away. */
  mustNotBeQuoted?: boolean;
}

/** Copies only what the reporter may read. Anything else looks missing. */
export async function findTarget(
  tx: Transaction,
  subject: ReportSubject,
  context: ResidentContext,
): Promise<Finding> {
  switch (subject.targetType) {
    case 'post': {
      const post = await readPostFor(tx, subject.targetId, context.user);
      return { author: post, place: post, evidence: evidenceOfPost(post), isAlert: isAlert(post) };
    }
    case 'comment': {
      const comment = await tx.get(comments().doc(subject.targetId));
      refuseUnless(comment, 'notFound');
      return {
        author: comment,
        place: await readPostFor(tx, comment.postId, context.user),
        evidence: { kind: 'comment', title: '', body: comment.body, imageUrls: [] },
      };
    }
    case 'user':
      return findPerson(tx, subject, context);
  }
}

/** A post that was hidden while the reporter was still typing can be reported all the same. */
async function readPostFor(tx: Transaction, postId: string, reporter: User): Promise<Post> {
  const post = await tx.get(posts().doc(postId));
  refuseUnless(post && sharesAudience(reporter.audiences, audiencesWhenShown(post)), 'notFound');
  return post;
}

async function findPerson(
  tx: Transaction,
  subject: ReportSubject,
  context: ResidentContext,
): Promise<Finding> {
  const { user, services } = context;
  const profile = await tx.get(profiles().doc(subject.targetId));
  refuseUnless(profile && (subject.messageId || profile.regionId === user.regionId), 'notFound');
  const author = await readByline(profile.id, services);
  const evidence = subject.messageId
    ? await readMessage(tx, subject, context)
    : textAndPicture('profile', profile.bio, author.authorPhotoUrl);
  const account = await tx.get(users().doc(profile.id));
  return { author, place: profile, evidence, mustNotBeQuoted: account?.role === 'moderator' };
}

async function readMessage(
  tx: Transaction,
  { targetId, threadId, messageId }: ReportSubject,
  { user, services }: ResidentContext,
): Promise<Evidence> {
  refuseUnless(threadId && messageId, 'invalidInput');
  const [thread, message] = await Promise.all([
    tx.get(threads().doc(threadId)),
    tx.get(messages().doc(messageId)),
  ]);
  refuseUnless(thread && sharesAudience(user.audiences, thread.audiences), 'notFound');
  refuseUnless(message?.threadId === threadId && message.authorUserId === targetId, 'notFound');
  return textAndPicture('message', message.text, pictureOf(message, services.media));
}

function textAndPicture(kind: Evidence['kind'], body: string, url: string | null): Evidence {
  return { kind, title: '', body, imageUrls: url ? [url] : [] };
}
