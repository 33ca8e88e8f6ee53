import { clearUpAfterPosts } from '@/functions/src/posts/deletePost';
import { RELEASE_1_1 } from '../../../support/fixtures';

test('a waiting job keeps its deleted post', () => {
  expect(RELEASE_1_1.migrated['jobs/postDeleted-2']).toEqual({
    ...RELEASE_1_1.stored['jobs/postDeleted-2'],
    kind: clearUpAfterPosts.name,
    state: { postIds: ['irrtum'] },
  });
});
