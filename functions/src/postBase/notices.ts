import type { Notice } from '@/domain/notifications/notification';
import { postLink } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';

export function aboutPost(post: Post): Pick<Notice, 'detail' | 'link' | 'postId'> {
  return { detail: post.title, link: postLink(post.id), postId: post.id };
}
