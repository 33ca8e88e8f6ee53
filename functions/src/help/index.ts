import type { HelpPost } from '@/domain/help/definition';
import { posts } from '../core/collections';
import type { PostArea } from '../postBase/postArea';

export const helpArea: PostArea<HelpPost> = {
  afterAuthorLeft({ id, status }, { tx }) {
    if (status === 'published') tx.update(posts().doc(id), { status: 'closed' });
  },
  marked(_, mark) {
    if (mark === 'open') return { status: 'published' };
    return mark === 'settled' ? { status: 'closed' } : undefined;
  },
};
