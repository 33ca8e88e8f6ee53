import { audience } from '@/domain/audiences';
import { isForGroups } from '@/domain/posts/addressing';
import type { Post } from '@/domain/posts/post';

import { followEventEdit } from '../events/followEdit';
import { announce } from '../notifications/announce';
import { scheduleClosing } from '../polls/closing';
import { aboutPost } from './notices';
import type { Saving } from './saving';

/** What else follows from a save. It all commits with the post. */
export async function applyConsequences(post: Post, saving: Saving): Promise<void> {
  tellMunicipality(post, saving);
  scheduleClosing(post, saving);
  followEventEdit(post, saving);
}

function tellMunicipality(post: Post, { tx, before, user }: Saving): void {
  if (before || !post.inFeed || isForGroups(post.visibility)) return;
  const headline = {
    en: `New in ${post.municipalityName}`,
    de: `Neu in ${post.municipalityName}`,
    fr: `Nouveau à ${post.municipalityName}`,
    it: `Novità a ${post.municipalityName}`,
  };
  announce(
    tx,
    { ...aboutPost(post), category: 'localPosts', headline, actorId: user.id },
    { audiences: [audience.home(post.municipalityId)] },
  );
}
