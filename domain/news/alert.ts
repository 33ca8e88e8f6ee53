import { dequal } from 'dequal';
import type { User } from '../accounts/user';
import { DAY } from '../durations';
import type { Language } from '../language';
import type { BasePost, Wording } from '../postBase/basePost';
import { refuseUnless } from '../refusal';

export const LONGEST_ALERT = 30 * DAY;

export interface AlertInput {
  endsAt: number;
  translation?: (Wording & { language: Language }) | null;
}

/** What makes an official news post urgent: it is pinned, and sent to every resident. */
export interface Alert extends Required<AlertInput> {
  allClear: boolean;
}

export interface NewsPost extends BasePost<'news'> {
  alert?: Alert;
}

export type AlertPost = NewsPost & { alert: Alert };

export function isAlert(
  post: (BasePost & { alert?: Alert }) | null | undefined,
): post is AlertPost {
  return post?.type === 'news' && post.alert !== undefined;
}

/** Whether the post's group, which the person is in, is official for the post's municipality. */
export function isOfficialAuthor(
  user: User,
  { authorGroupId, municipalityId }: Pick<BasePost, 'authorGroupId' | 'municipalityId'>,
): boolean {
  return user.groups[authorGroupId ?? '']?.officialFor === municipalityId;
}

export function isInForce(alert: Alert, now: number): boolean {
  return !alert.allClear && now < alert.endsAt;
}

export function stateOfAlert(alert: Alert, now: number): 'inForce' | 'allClear' | 'ended' {
  if (alert.allClear) return 'allClear';
  return isInForce(alert, now) ? 'inForce' : 'ended';
}

/** When its editors are reminded: with a quarter of its time left, and at most a day. */
export function reminderTime({ endsAt }: Alert, now: number): number {
  return endsAt - Math.min(DAY, Math.round((endsAt - now) / 4));
}

export function revisedAlert(input: AlertInput, before: Alert | undefined, now: number): Alert {
  const { endsAt, translation = null } = input;
  if (before?.allClear) return { ...before, translation };
  refuseUnless(endsAt > now || endsAt === before?.endsAt, 'timeNotInFuture', 'alert.endsAt');
  refuseUnless(endsAt <= now + LONGEST_ALERT, 'alertTooLong', 'alert.endsAt');
  return { endsAt, translation, allClear: false };
}

/** Whether two versions of an alert have the same words, in both languages, and the same end. */
export function saysTheSame(one: NewsPost, other: NewsPost): boolean {
  return isSameWording(one, other) && dequal(one.alert, other.alert);
}

export function isSameWording(one: Wording, other: Wording): boolean {
  return one.title === other.title && one.body === other.body;
}

export function translationOfAlert({ alert }: NewsPost, language: Language): Wording | undefined {
  return alert?.translation?.language === language ? alert.translation : undefined;
}
