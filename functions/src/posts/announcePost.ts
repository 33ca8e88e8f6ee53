import { audience, isForGroups, isGroupAudience } from '@/domain/accounts/audiences';
import { fullName } from '@/domain/accounts/user';
import type { Post } from '@/domain/posts/post';
import { announce } from '../notifications/announce';
import { aboutPost } from '../postBase/notices';
import type { SaveContext } from '../postBase/postArea';

export function announcePost(post: Post, context: SaveContext): void {
  notifyMembers(post, context);
  if (post.inFeed && !isForGroups(post.visibility)) notifyMunicipality(post, context);
}

function notifyMembers(post: Post, { tx, user }: SaveContext): void {
  const author = post.authorGroup?.name ?? fullName(user);
  announce(
    tx,
    {
      ...aboutPost(post),
      kind: 'groupPost',
      params: { author },
      category: 'groups',
      actorId: user.id,
      onceAs: onceAs(post),
    },
    { audiences: post.audiences.filter(isGroupAudience) },
  );
}

function notifyMunicipality(post: Post, { tx, user }: SaveContext): void {
  announce(
    tx,
    {
      ...aboutPost(post),
      kind: 'localPost',
      params: { municipality: post.municipalityName },
      category: 'localPosts',
      actorId: user.id,
      onceAs: onceAs(post),
    },
    { audiences: [audience.home(post.municipalityId)], who: 'wantsLocalPosts' },
  );
}

const onceAs = (post: Post): string => `new-${post.id}`;
