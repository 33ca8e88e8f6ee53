import { CALENDAR_LIMITS, calendarLinkCall } from '@/domain/calendars/calls';
import { HOUR } from '@/domain/durations';
import { refuseUnless } from '@/domain/refusal';
import { dayOf } from '@/domain/time/days';
import { residentCall } from '../core/callable';
import { users } from '../core/collections';
import { consumeRateLimit } from '../core/rateLimit';
import { readAgenda } from './agenda';
import { feedKeyOf } from './feedKeys';
import { secretFeed } from './secretFeed';
import { readWasteEntries } from './wasteEntries';
import { CALENDAR_TYPE, writeCalendar } from './writeCalendar';

export const calendarFeed = secretFeed('calendarFeed', 'user', {
  'agenda.ics': {
    headers: { 'Content-Type': CALENDAR_TYPE },
    async write(userId, { now }) {
      const user = (await users().doc(userId).get()).data();
      refuseUnless(user?.phoneVerified, 'notFound');
      const { hourly, pastDays } = CALENDAR_LIMITS;
      await consumeRateLimit([{ key: `calendarFeed/${userId}`, limit: hourly, period: HOUR }], now);
      const since = dayOf(now, -pastDays);
      const entries = await Promise.all([
        readAgenda(user, since, now),
        readWasteEntries(user, since),
      ]);
      return writeCalendar('Tilia', entries.flat());
    },
  },
});

export const calendarLink = residentCall(
  calendarLinkCall,
  async ({ rotate }, { user, services }) => {
    const key = await feedKeyOf({ kind: 'user', ownerId: user.id }, rotate ?? false);
    return { url: calendarFeed.urlOf(services, key, 'agenda.ics') };
  },
  { hourlyLimit: CALENDAR_LIMITS.hourly, whileSuspended: true },
);
