import { isForGroups } from '@/domain/accounts/audiences';
import type { HelpPost } from '@/domain/help/definition';
import { posts } from '../core/collections';
import { enqueue } from '../core/jobs';
import type { PostArea } from '../postBase/postArea';
import { settleWithoutAuthor } from '../postBase/settling';
import { announceRequest } from './announceRequest';
import { noteNewestHelp, refreshNewestHelp } from './newestHelp';

export const helpArea: PostArea<HelpPost> = {
  jobs: [announceRequest, noteNewestHelp],
  afterSave(post, { tx, before }) {
    if (before) [before, post].forEach((version) => refreshNewestHelp(version, { tx }));
  },
  afterPublishing(post, tx) {
    const { id, type, visibility } = post;
    refreshNewestHelp(post, { tx });
    if (type === 'helpSeek' && !isForGroups(visibility))
      enqueue(tx, announceRequest, { postId: id });
  },
  afterMarking: refreshNewestHelp,
  afterHiding: refreshNewestHelp,
  afterRestoring: refreshNewestHelp,
  afterEnding: refreshNewestHelp,
  afterDeletion: refreshNewestHelp,
  afterAuthorLeft(post, context) {
    if (post.status === 'published') context.tx.update(posts().doc(post.id), { status: 'closed' });
    settleWithoutAuthor(post, context);
    refreshNewestHelp(post, context);
  },
};
