import type { User } from '@/domain/accounts/user';
import { CALENDAR_LIMITS, exportCalendarCall } from '@/domain/calendars/calls';
import { isEvent, type EventPost } from '@/domain/events/eventPost';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { readOpenPost } from '../postBase/access';
import { readAccepted } from './agenda';
import { writeCalendar } from './writeCalendar';

export const exportCalendar = residentCall(
  exportCalendarCall,
  async ({ postId }, { user, now }) => {
    const events = postId ? [await readEvent(postId, user)] : await readAccepted(user, now);
    return { text: writeCalendar('Tilia', events), eventCount: events.length };
  },
  { hourlyLimit: CALENDAR_LIMITS.hourly, whileSuspended: true },
);

async function readEvent(postId: string, user: User): Promise<EventPost> {
  const post = await transact((tx) => readOpenPost(tx, postId, user));
  refuseUnless(isEvent(post), 'invalidInput');
  return post;
}
