import type { Language, Translated } from '@/domain/language';
import { wordingIn } from '@/domain/official/alert';
import type { Post } from '@/domain/posts/post';

const ALERT = { en: 'Alert:', de: 'Warnung:', fr: 'Alerte\u00a0:', it: 'Allerta:' };
const ALL_CLEAR = {
  en: 'All clear:',
  de: 'Entwarnung:',
  fr: 'Fin d’alerte\u00a0:',
  it: 'Fine allerta:',
};

/** An alert's title, behind the word for where it stands. */
export function alertHeadline(post: Post): Translated {
  const lead = post.alert?.allClear ? ALL_CLEAR : ALERT;
  const inThe = (language: Language): string =>
    `${lead[language]} ${wordingIn(language, post).title}`;
  return { en: inThe('en'), de: inThe('de'), fr: inThe('fr'), it: inThe('it') };
}
