import type { Notice } from '@/domain/notifications/notification';
import { postLink } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';

export function aboutPost(post: Post): Pick<Notice, 'detail' | 'link' | 'postId'> {
  return { detail: post.title, link: postLink(post.id), postId: post.id };
}

/** A person hears of a new post once. A block silences a person, and not their group. */
export function aboutNewPost(
  post: Post,
): ReturnType<typeof aboutPost> & Pick<Notice, 'actorId' | 'onceAs'> {
  const actorId = post.authorGroupId ? null : post.authorUserId;
  return { ...aboutPost(post), actorId, onceAs: `new-${post.id}` };
}
