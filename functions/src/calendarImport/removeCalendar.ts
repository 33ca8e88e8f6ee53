import { removeCalendarCall } from '@/domain/calendarImport/calls';
import { isImported } from '@/domain/calendarImport/importedPost';
import { HOURLY_IMPORTS } from '@/domain/calendarImport/limits';
import { chunksOf } from '@/domain/chunks';
import { mayInGroup } from '@/domain/groups/roles';
import { refuseUnless } from '@/domain/refusal';

import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { tombstoneOf } from '../core/sends';
import { transact } from '../core/transaction';
import { removePost } from '../posts/deletePost';
import { readOwnEvents } from './agenda';
import { POSTS_A_COMMIT } from './commits';
import { calendarsIn } from './pairing';

export const removeCalendar = residentCall(
  removeCalendarCall,
  async ({ groupId, calendarId }, { user, now }) => {
    refuseUnless(mayInGroup(user, groupId, 'postAsGroup'), 'forbidden');
    const dates = calendarsIn(await readOwnEvents(groupId, now)).get(calendarId) ?? [];
    for (const some of chunksOf(dates, POSTS_A_COMMIT)) {
      await transact(async (tx) => {
        const stored = await tx.getAll(some.map(({ id }) => posts().doc(id)));
        for (const post of stored.filter(isImported)) {
          removePost(tx, post, now);
          // Unlike a single deleted date, a whole calendar may be imported again.
          tx.delete(tombstoneOf(posts().doc(post.id)));
        }
      });
    }
  },
  { hourlyLimit: HOURLY_IMPORTS },
);
