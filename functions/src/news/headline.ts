import { inEveryLanguage, type Translated } from '@/domain/language';
import type { NewsPost } from '@/domain/news/alert';
import { wordingIn } from '@/domain/posts/definitions';

const ALERT = { en: 'Alert:', de: 'Warnung:', fr: 'Alerte\u00a0:', it: 'Allerta:' };
const UPDATE = {
  en: 'Alert updated:',
  de: 'Warnung aktualisiert:',
  fr: 'Alerte mise à jour\u00a0:',
  it: 'Allerta aggiornata:',
};
const ALL_CLEAR = {
  en: 'All clear:',
  de: 'Entwarnung:',
  fr: 'Fin d’alerte\u00a0:',
  it: 'Fine allerta:',
};

/** An alert's title, behind the word for where it stands. */
export function alertHeadline(post: NewsPost): Translated {
  return titleBehind(post.alert?.allClear ? ALL_CLEAR : ALERT, post);
}

export function updateHeadline(post: NewsPost): Translated {
  return titleBehind(UPDATE, post);
}

function titleBehind(lead: Translated, post: NewsPost): Translated {
  return inEveryLanguage((language) => `${lead[language]} ${wordingIn(language, post).title}`);
}
