import { audience, isForGroups, isMemberAudience } from '@/domain/accounts/audiences';
import type { Post } from '@/domain/posts/post';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { aboutPost } from '../postBase/notices';

/** Tells the members of its groups or its team, and the residents who have asked for it, each once. */
export function announcePost(post: Post, { tx }: { tx: Transaction }): void {
  // A block silences a person, and not the group for which they write.
  const actorId = post.authorGroupId ? null : post.authorUserId;
  const about = { ...aboutPost(post), actorId, onceAs: `new-${post.id}` };
  const exceptIds = post.authorUserId ? [post.authorUserId] : [];

  const author = post.authorGroup?.name ?? post.authorName ?? '';
  announce(
    tx,
    { ...about, kind: 'groupPost', params: { author }, category: 'groups' },
    { audiences: post.audiences.filter(isMemberAudience), exceptIds },
  );

  if (!post.inFeed || isForGroups(post.visibility)) return;
  const municipality = post.municipalityName;
  announce(
    tx,
    { ...about, kind: 'localPost', params: { municipality }, category: 'localPosts' },
    { audiences: [audience.home(post.municipalityId)], who: 'wantsLocalPosts', exceptIds },
  );
}
