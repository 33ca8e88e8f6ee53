import { totalUnread, unreadIn } from '@/domain/chat/chatState';
import { RELEASE_1_1 } from '../../../support/fixtures';

const { stored, migrated } = RELEASE_1_1;

test.each(['anna', 'claudia', 'ruedi'])('the badge of %s counts each direct chat', (userId) => {
  const path = `chatStates/${userId}`;
  const unread = Object.values(stored)
    .filter(({ kind, audiences }) => kind === 'direct' && audiences.includes(`user:${userId}`))
    .reduce((sum, thread) => sum + unreadIn(thread, stored[path]), 0);
  expect(unread).toBeGreaterThan(0);
  expect(totalUnread([], migrated[path])).toBe(unread);
  expect(migrated[path]).toMatchObject(stored[path]);
});
