import type { PostInput } from '@/domain/posts/calls';
import type { Post } from '@/domain/posts/post';
import type { ResidentContext } from '../core/callable';
import type { Transaction } from '../core/transaction';
import type { Authorship } from './authorship';

/** What each part of a save works from. */
export interface SaveContext extends ResidentContext, Authorship {
  tx: Transaction;
  input: PostInput;
  /** The stored post, when this is an edit. */
  before: Post | undefined;
}

/** Who changes an event, when, and in which commit. */
export interface ChangeContext {
  tx: Transaction;
  /** Null when the server acts by itself. */
  actorId: string | null;
  now: number;
}
