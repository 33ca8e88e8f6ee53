/** Firestore counts these in its indexes, so no person's document is even read. */
import type { Query } from 'firebase-admin/firestore';
import { audience } from '@/domain/accounts/audiences';
import { councilFiguresCall, FIGURES_LIMITS, type MonthFigures } from '@/domain/groups/figures';
import { mayInGroup } from '@/domain/groups/roles';
import { refuseUnless } from '@/domain/refusal';
import { monthOf, wholeMonth, type Period } from '@/domain/time/days';
import { residentCall } from '../core/callable';
import { posts, threads, users, wasteZones } from '../core/collections';
import { countOf } from '../core/paging';
import { liveTokensIn } from '../notifications/pushTokens';

export const councilFigures = residentCall(
  councilFiguresCall,
  async ({ groupId }, { user, now }) => {
    const municipalityId = user.groups[groupId]?.officialFor;
    refuseUnless(municipalityId && mayInGroup(user, groupId, 'postAsGroup'), 'notFound');
    const damage = threads()
      .where('audiences', 'array-contains', audience.editors(groupId))
      .where('topic', '==', 'damage');
    const periods = Array.from({ length: FIGURES_LIMITS.months }, (_, monthsAgo) =>
      wholeMonth(monthOf(now, -monthsAgo)),
    );
    const [residents, phones, wasteSubscribers, reports, reportsDone, months] = await Promise.all([
      countOf(residentsOf(municipalityId)),
      countOf(liveTokensIn(municipalityId, now)),
      countWasteSubscribers(municipalityId),
      countOf(damage),
      countOf(damage.where('state', '==', 'done')),
      countMonths(municipalityId, periods),
    ]);
    const totals = { residents, phones, wasteSubscribers, reports, reportsDone };
    return { countedAt: now, totals, months };
  },
  { hourlyLimit: FIGURES_LIMITS.hourly },
);

function residentsOf(municipalityId: string): Query<unknown> {
  return users().where('homeMunicipalityId', '==', municipalityId);
}

/** Zone by zone, since a resident's choice outlasts a deleted zone. */
async function countWasteSubscribers(municipalityId: string): Promise<number> {
  const zones = await wasteZones().where('municipalityId', '==', municipalityId).select().get();
  const counts = await Promise.all(
    zones.docs.map(({ id }) =>
      countOf(residentsOf(municipalityId).where('waste.zoneId', '==', id)),
    ),
  );
  return counts.reduce((sum, subscribers) => sum + subscribers, 0);
}

async function countMonths(municipalityId: string, months: Period[]): Promise<MonthFigures[]> {
  const publicPosts = posts()
    .where('municipalityId', '==', municipalityId)
    .where('visibility', 'in', ['municipality', 'region'])
    .where('status', 'in', ['published', 'closed']);
  // Most posts have no `phase`, so no filter can leave out the few that have yet to appear.
  const scheduled = await publicPosts
    .where('phase', '==', 'scheduled')
    .select('createdAt', 'event.startsAt')
    .get();

  async function countIn(
    { startsAt, endsAt }: Period,
    query: Query<unknown>,
    field: string,
  ): Promise<number> {
    const early = scheduled.docs.filter(
      (doc) => doc.get(field) >= startsAt && doc.get(field) < endsAt,
    );
    return (
      (await countOf(query.where(field, '>=', startsAt).where(field, '<', endsAt))) - early.length
    );
  }

  return Promise.all(
    months.map(async (month) => {
      const [written, events] = await Promise.all([
        countIn(month, publicPosts.where('agendaOnly', '==', false), 'createdAt'),
        countIn(month, publicPosts, 'event.startsAt'),
      ]);
      return { startsAt: month.startsAt, posts: written, events };
    }),
  );
}
