import { audience, isGroupAudience } from '@/domain/audiences';
import { atPlace } from '@/domain/french';
import { isForGroups } from '@/domain/posts/addressing';
import type { Post } from '@/domain/posts/post';

import { announce } from '../notifications/announce';
import { aboutPost } from './notices';
import type { Saving } from './saving';

export function announcePost(post: Post, saving: Saving): void {
  if (post.alert || saving.before) return;
  tellMembers(post, saving);
  if (post.inFeed && !isForGroups(post.visibility)) tellMunicipality(post, saving);
}

function tellMembers(post: Post, { tx, user }: Saving): void {
  const author = post.authorGroup?.name ?? post.authorName;
  const headline = {
    en: `New post by ${author}`,
    de: `Neuer Beitrag von ${author}`,
    fr: `${author} vient de publier`,
    it: `Nuovo post di ${author}`,
  };
  announce(
    tx,
    { ...aboutPost(post), category: 'groups', headline, actorId: user.id, onceAs: onceAs(post) },
    { audiences: post.audiences.filter(isGroupAudience) },
  );
}

function tellMunicipality(post: Post, { tx, user }: Saving): void {
  const headline = {
    en: `New in ${post.municipalityName}`,
    de: `Neu in ${post.municipalityName}`,
    fr: `Nouveau ${atPlace(post.municipalityName)}`,
    it: `Novità a ${post.municipalityName}`,
  };
  announce(
    tx,
    {
      ...aboutPost(post),
      category: 'localPosts',
      headline,
      actorId: user.id,
      onceAs: onceAs(post),
    },
    { audiences: [audience.home(post.municipalityId)], who: 'wantsLocalPosts' },
  );
}

const onceAs = (post: Post): string => `new-${post.id}`;
