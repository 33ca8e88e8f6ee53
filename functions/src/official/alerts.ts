import { audience } from '@/domain/audiences';
import type { Language, Translated } from '@/domain/language';
import { wordingIn } from '@/domain/official/alert';
import { giveAllClearCall } from '@/domain/official/calls';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';

import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { transact, type Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { readManagedPost } from '../posts/access';
import { aboutPost } from '../posts/notices';
import type { Saving } from '../posts/saving';

const ALERT = { en: 'Alert:', de: 'Warnung:', fr: 'Alerte\u00a0:', it: 'Allerta:' };
const ALL_CLEAR = {
  en: 'All clear:',
  de: 'Entwarnung:',
  fr: 'Fin d’alerte\u00a0:',
  it: 'Fine allerta:',
};

/** No preference and no block keeps it from anyone who lives there. */
function tellResidents(tx: Transaction, post: Post, lead: Translated): void {
  const inThe = (language: Language): string =>
    `${lead[language]} ${wordingIn(language, post).title}`;
  const headline = { en: inThe('en'), de: inThe('de'), fr: inThe('fr'), it: inThe('it') };
  const detail = post.authorGroup?.name ?? post.municipalityName;
  announce(
    tx,
    { ...aboutPost(post), category: 'essential', headline, detail, actorId: null },
    { audiences: [audience.home(post.municipalityId)] },
  );
}

export function raiseAlert(post: Post, { tx, before }: Saving): void {
  if (post.alert && !before?.alert) tellResidents(tx, post, ALERT);
}

export const giveAllClear = residentCall(giveAllClearCall, ({ postId }, { user, now }) =>
  transact(async (tx) => {
    const post = await readManagedPost(tx, postId, user);
    refuseUnless(post.alert, 'invalidInput');
    if (post.alert.allClear) return;
    tx.update(posts().doc(postId), { alert: { ...post.alert, allClear: true, endsAt: now } });
    tellResidents(tx, post, ALL_CLEAR);
  }),
);
