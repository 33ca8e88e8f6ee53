import type { User } from '@/domain/accounts/user';
import { listCalendarsCall, removeCalendarCall } from '@/domain/calendarImport/calls';
import { HOURLY_IMPORTS } from '@/domain/calendarImport/limits';
import { chunksOf } from '@/domain/chunks';
import { isImported, type ImportedPost } from '@/domain/events/eventPost';
import { mayInGroup } from '@/domain/groups/roles';
import { mayManage } from '@/domain/postBase/basePost';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { transact } from '../core/transaction';
import { removePost } from '../posts/deletePost';
import { readOwnEvents } from './agenda';
import { POSTS_A_COMMIT } from './commits';
import { calendarsIn } from './pairing';
import { describeCalendars } from './report';
import { retire } from './retiredIds';

export const listCalendars = residentCall(
  listCalendarsCall,
  async ({ groupId }, { user, now }) => {
    refuseUnless(mayInGroup(user, groupId, 'postAsGroup'), 'forbidden');
    return { calendars: describeCalendars(await readCalendars(groupId, user, now)) };
  },
  { hourlyLimit: HOURLY_IMPORTS },
);

export const removeCalendar = residentCall(
  removeCalendarCall,
  async ({ groupId, calendarId }, { user, now }) => {
    refuseUnless(mayInGroup(user, groupId, 'postAsGroup'), 'forbidden');
    const dates = (await readCalendars(groupId, user, now)).get(calendarId) ?? [];
    for (const some of chunksOf(dates, POSTS_A_COMMIT)) {
      await transact(async (tx) => {
        const stored = await tx.getAll(some.map(({ id }) => posts().doc(id)));
        stored.filter(isImported).forEach((post) => removePost(tx, post, now));
      });
    }
    await retire(groupId, calendarId, now);
  },
  { hourlyLimit: HOURLY_IMPORTS },
);

/** Without the dates of teams that the person is not in. */
async function readCalendars(
  groupId: string,
  user: User,
  now: number,
): Promise<Map<string, ImportedPost[]>> {
  return calendarsIn((await readOwnEvents(groupId, now)).filter((post) => mayManage(user, post)));
}
