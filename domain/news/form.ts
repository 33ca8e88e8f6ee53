import { HOUR } from '../durations';
import type { Language } from '../language';
import type { Wording } from '../postBase/basePost';
import { isSameWording, type AlertInput, type NewsPost } from './alert';

export interface AlertForm {
  isOn: boolean;
  endsAt: number;
  translation: Wording & { language: Language | null };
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
