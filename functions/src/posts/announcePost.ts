import { audience, isForGroups, isGroupAudience } from '@/domain/accounts/audiences';
import { fullName } from '@/domain/accounts/user';
import type { Post } from '@/domain/posts/post';
import { announce } from '../notifications/announce';
import { aboutPost } from '../postBase/notices';
import type { SaveContext } from '../postBase/postArea';

/** Tells the members of its groups, and the residents who have asked for it, each once. */
export function announcePost(post: Post, { tx, user }: SaveContext): void {
  // A block silences a person, and not the group for which they write.
  const actorId = post.authorGroupId ? null : user.id;
  const about = { ...aboutPost(post), actorId, onceAs: `new-${post.id}` };
  const exceptIds = [user.id];

  const author = post.authorGroup?.name ?? fullName(user);
  announce(
    tx,
    { ...about, kind: 'groupPost', params: { author }, category: 'groups' },
    { audiences: post.audiences.filter(isGroupAudience), exceptIds },
  );

  if (!post.inFeed || isForGroups(post.visibility)) return;
  const municipality = post.municipalityName;
  announce(
    tx,
    { ...about, kind: 'localPost', params: { municipality }, category: 'localPosts' },
    { audiences: [audience.home(post.municipalityId)], who: 'wantsLocalPosts', exceptIds },
  );
}
