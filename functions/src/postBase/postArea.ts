import type { Query } from 'firebase-admin/firestore';
import type { PostInput } from '@/domain/posts/calls';
import type { Post } from '@/domain/posts/post';
import type { Area } from '../core/area';
import type { ResidentContext } from '../core/callable';
import type { StepContext } from '../core/jobs';
import type { Transaction } from '../core/transaction';
import type { Authorship } from './authorship';

/** Who changes a post, when, and in which commit. */
export interface ChangeContext {
  tx: Transaction;
  /** Null when the server acts by itself. */
  actorId: string | null;
  now: number;
}

export interface SaveContext<P extends Post = Post> extends ResidentContext, Authorship {
  tx: Transaction;
  input: PostInput;
  /** The stored post, when this is an edit. */
  before: P | undefined;
  /** The post that a new one carries on, as a further date does its series. */
  model?: Post;
  /** Set when all that this save writes waits for a moderator, in the case of that post. */
  heldWith?: string;
}

/** A person who has moved or left that group, or a post that has lost readers. */
export type AccessLoss = { userId: string; groupId?: string } | { postId: string };

/** What ends after `since`, and starts before `until` if that is given. */
export interface Span {
  since: number;
  until?: number;
}

/**
 * The server's side of a type of post: its calls and jobs, and hooks for what happens to any post.
 * What a hook writes commits with its cause.
 */
export interface PostArea<P extends Post> extends Partial<Area> {
  /** Runs once, ahead of the transaction, which may be repeated. */
  beforeSave?(input: PostInput, context: ResidentContext): Promise<void>;
  afterSave?(post: P, context: SaveContext<P>): void | Promise<void>;
  /** Writes the other posts that a save is meant for, even if it leaves this one as it was. */
  saveSiblings?(post: P, context: SaveContext<P>): Promise<void>;
  /** When others first see it: at its save, at its scheduled time, or once a moderator lets it. */
  afterPublishing?(post: P, tx: Transaction): void;
  afterMarking?(post: P, context: ChangeContext): void;
  afterHiding?(post: P, context: ChangeContext): void;
  /** It is the first showing if the post has waited for a moderator from the start. */
  afterRestoring?(post: P, context: ChangeContext, isFirstShowing: boolean): void;
  /** When its "Show until" has come. */
  afterEnding?(post: P, context: ChangeContext): void;
  afterDeletion?(post: P, context: ChangeContext): void;
  /** Calls off whatever the post needs its author for. */
  afterAuthorLeft?(post: P, context: ChangeContext): void;
  /** Withdraws the responses of those who can no longer read what they answered. */
  afterAccessLost?(loss: AccessLoss, tx: Transaction): void;
  /** Erases some of what a deleted account has answered, and tells whether there may be more. */
  eraseResponses?(userId: string, context: StepContext): Promise<boolean>;
  /** Documents with a `postId`, which are deleted with their post. */
  dependents?(): Query<unknown>[];
  /** Whether `afterSave` notifies people in place of the usual "New post". */
  announcesItself?(post: P): boolean;
  /** Such a post is not announced as new when its scheduled time comes, or a moderator lets it out. */
  isCalledOff?(post: P): boolean;
  /** Such a post heads the week's page, and only a moderator can hide it, however many report it. */
  isUrgent?(post: P, now: number): boolean;
  /** Narrows a query to the posts that may be urgent now. */
  urgentAmong?(all: Query<Post>, now: number): Query<Post>;
  /** Who hears of the author's comments without having commented. */
  readFollowerIds?(post: P, tx: Transaction): Promise<string[]>;
  /** Posts that are hidden along with this one if they say the same. */
  readSiblings?(post: P, context: ChangeContext): Promise<Post[]>;
  /** Posts that share this id are found as one. */
  searchId?(post: P): string;
  /** Narrows a query to the posts whose date lies in the span. It goes with the definition's `dateOf`. */
  datesAmong?(all: Query<Post>, span: Span): Query<Post>;
}
