import type { ParseKeys } from 'i18next';
import type { User } from '../accounts/user';
import type { Answer } from '../events/answer';
import type { Translator } from '../i18n/translator';
import type { Post } from '../posts/post';

/** What one kind of notice says. Its parameters are stored, so they are data and never sentences. */
export interface NoticeKind<Params> {
  headline(params: Params, translator: Translator): string;
  /** The text below the headline, where that is more than the notice's `detail`. */
  body?(params: Params, translator: Translator, now: number): string;
  /** For a notice of several posts, which may be outdated in part by the time it goes out. */
  recheck?: Recheck<Params>;
}

export interface Recheck<Params> {
  postIds(params: Params): string[];
  /** What is left to tell this reader, given the posts as they are now. */
  remainder(params: Params, facts: Facts): Remainder<Params> | null;
}

export interface Facts {
  reader: User;
  posts: Map<string, Post>;
  /** The reader's. */
  answerTo(postId: string): Answer;
  now: number;
}

export interface Remainder<Params> {
  params: Params;
  detail: string;
  link: string;
  postId: string | null;
}

export function noticeKind<Params>(kind: NoticeKind<Params>): NoticeKind<Params> {
  return kind;
}

/** A kind whose headline takes no parameters. */
export function fixedNotice(key: ParseKeys): NoticeKind<object> {
  return { headline: (_, { t }) => t(key) };
}
