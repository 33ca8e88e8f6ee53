import { isForGroups } from '@/domain/accounts/audiences';
import type { HelpPost } from '@/domain/help/definition';
import { posts } from '../core/collections';
import { enqueue } from '../core/jobs';
import type { PostArea } from '../postBase/postArea';
import { settleWithoutAuthor } from '../postBase/settling';
import { announceRequest } from './announceRequest';

export const helpArea: PostArea<HelpPost> = {
  jobs: [announceRequest],
  afterPublishing({ id, type, visibility }, tx) {
    if (type === 'helpSeek' && !isForGroups(visibility))
      enqueue(tx, announceRequest, { postId: id });
  },
  afterAuthorLeft(post, context) {
    if (post.status === 'published') context.tx.update(posts().doc(post.id), { status: 'closed' });
    settleWithoutAuthor(post, context);
  },
};
