import { audience, isForGroups, isGroupAudience } from '@/domain/accounts/audiences';
import { atPlace } from '@/domain/i18n/french';
import type { Post } from '@/domain/posts/post';
import { announce } from '../notifications/announce';
import { aboutPost } from '../postBase/notices';
import type { SaveContext } from '../postBase/postArea';

export function announcePost(post: Post, context: SaveContext): void {
  notifyMembers(post, context);
  if (post.inFeed && !isForGroups(post.visibility)) notifyMunicipality(post, context);
}

function notifyMembers(post: Post, { tx, user }: SaveContext): void {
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

function notifyMunicipality(post: Post, { tx, user }: SaveContext): void {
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
