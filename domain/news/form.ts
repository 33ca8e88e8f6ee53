import { isForGroups } from '../accounts/audiences';
import type { User } from '../accounts/user';
import { HOUR } from '../durations';
import { groupsSpokenFor } from '../groups/group';
import type { Language } from '../language';
import type { BasePost, Wording } from '../postBase/basePost';
import { isSameWording, type AlertInput, type NewsPost } from './alert';

type Sending = Pick<BasePost, 'authorGroupId' | 'municipalityId' | 'visibility' | 'onWebsite'>;

export interface AlertForm {
  isOn: boolean;
  endsAt: number;
  translation: Wording & { language: Language | null };
  /** The author and readers to go back to when it is switched off. */
  sendingBefore?: Sending;
}

const NO_TRANSLATION = { language: null, title: '', body: '' };

export function blankAlertForm(now: number): AlertForm {
  return { isOn: false, endsAt: (Math.ceil(now / HOUR) + 6) * HOUR, translation: NO_TRANSLATION };
}

export function alertFormOf({ endsAt, translation }: AlertInput): AlertForm {
  return { isOn: true, endsAt, translation: translation ?? NO_TRANSLATION };
}

export function alertInputOf({ endsAt, translation }: AlertForm): AlertInput {
  const { language } = translation;
  return { endsAt, translation: language && { ...translation, language } };
}

/** An alert comes from an official group, and also reaches those without the app. One tap sets all that. */
export function withAlertSwitched<Form extends Sending & { alert: AlertForm }>(
  form: Form,
  isOn: boolean,
  user: User,
): Form {
  const { alert, authorGroupId, municipalityId, visibility, onWebsite } = form;
  if (isOn === alert.isOn) return form;
  if (!isOn)
    return { ...form, onWebsite: false, ...alert.sendingBefore, alert: { ...alert, isOn } };

  const offices = groupsSpokenFor(user.groups);
  const office = offices.find(({ id }) => id === authorGroupId) ?? offices[0];
  const sendingBefore = { authorGroupId, municipalityId, visibility, onWebsite };
  return {
    ...form,
    ...(office && { authorGroupId: office.id, municipalityId: office.officialFor }),
    visibility: isForGroups(visibility) ? 'municipality' : visibility,
    onWebsite: true,
    alert: { ...alert, isOn, sendingBefore },
  };
}

/** Whether an edit changes one of an alert's two languages and leaves the other behind. */
export function isHalfCorrected(
  original: NewsPost,
  wording: Wording,
  translation: Wording,
): boolean {
  const translated = original.alert?.translation;
  if (!translated) return false;
  return isSameWording(original, wording) !== isSameWording(translated, translation);
}
