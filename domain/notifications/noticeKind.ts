import type { ParseKeys } from 'i18next';
import type { User } from '../accounts/user';
import type { Translator } from '../i18n/translator';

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
  /** Reads how things stand now. The result tells what is left to say to each reader. */
  load(
    params: Params,
    read: ReadByPost,
    now: number,
  ): Promise<(reader: User) => Remainder<Params> | null>;
}

/** The documents that a collection has under the ids of the notice's posts. */
export type ReadByPost = <Data>(collection: string) => Promise<Map<string, Data | undefined>>;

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
