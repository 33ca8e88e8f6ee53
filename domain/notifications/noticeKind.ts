import type { ParseKeys } from 'i18next';
import type { Translator } from '../i18n/translator';

/** What one kind of notice says. Its parameters are stored, so they are data and never sentences. */
export interface NoticeKind<Params> {
  headline(params: Params, translator: Translator): string;
  /** The text below the headline, where that is more than the notice's `detail`. */
  body?(params: Params, translator: Translator, now: number): string;
}

export function noticeKind<Params>(kind: NoticeKind<Params>): NoticeKind<Params> {
  return kind;
}

/** A kind whose headline takes no parameters. */
export function fixedNotice(key: ParseKeys): NoticeKind<object> {
  return { headline: (_, { t }) => t(key) };
}
