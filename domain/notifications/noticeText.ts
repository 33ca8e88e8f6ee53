import type { Translator } from '../i18n/translator';
import { NOTICE_KINDS } from './kinds';
import type { NoticeKind } from './noticeKind';
import type { Notice, NoticeContent, Notification } from './notification';

/** A notification from a server that may be newer than this app. */
export function decodeNotification(stored: Notification): Notification {
  return stored.kind in NOTICE_KINDS ? stored : { ...stored, kind: 'unknown' };
}

export function kindOf({ kind }: NoticeContent): NoticeKind<object> {
  return NOTICE_KINDS[kind];
}

export function noticeText(
  notice: Notice | Notification,
  translator: Translator,
  now: number,
): { headline: string; body: string } {
  if (notice.kind === 'unknown') {
    return { headline: translator.t('notifications.unknown'), body: notice.detail };
  }
  const kind = kindOf(notice);
  return {
    headline: kind.headline(notice.params, translator),
    body: kind.body?.(notice.params, translator, now) || notice.detail,
  };
}
