import type { EventPost } from '@/domain/events/eventPost';
import { datesToAdd } from '@/domain/events/prolong';
import { isSeriesDate, listing } from '@/domain/events/seriesDates';
import { everyoneConcerned } from '@/domain/events/signUps';
import { refuseUnless } from '@/domain/refusal';
import { prolongSeriesCall, SERIES_LIMITS } from '@/domain/series/calls';
import { residentCall } from '../core/callable';
import { posts, signUps } from '../core/collections';
import { transact } from '../core/transaction';
import { declineForAbsentMembers } from '../events/absences';
import { notifyOfAddedDates } from '../events/notices';
import { readDatesToChange } from '../events/readDates';
import { refreshSeriesCards } from '../events/seriesCards';
import { readManagedPost } from '../postBase/access';
import { readAuthorship } from '../postBase/authorship';
import { buildPost } from '../postBase/buildPost';
import { owningGroupId, requireOpenGroup } from '../postBase/openGroup';

export const prolongSeries = residentCall(
  prolongSeriesCall,
  ({ postId, until }, context) => {
    // Kept across attempts: a series that is ended while this call runs stays ended.
    let lastId: string | undefined;
    return transact(async (tx) => {
      const named = await readManagedPost(tx, postId, context.user);
      refuseUnless(isSeriesDate(named), 'invalidInput');
      refuseUnless(named.status !== 'hidden', 'forbidden');
      const { type, authorGroupId, series } = named;
      const [dates, authorship] = await Promise.all([
        readDatesToChange(tx, series.id),
        readAuthorship(named, context),
        requireOpenGroup(tx, owningGroupId(named)),
      ]);
      const standingIds = dates.filter(({ event }) => !event.cancelled).map(({ id }) => id);
      refuseUnless(!lastId || standingIds.includes(lastId), 'seriesEnded');
      lastId = standingIds.at(-1);

      const added = datesToAdd(dates, until, context.now).map(({ model, ...date }): EventPost => {
        const input = { ...date.input, id: posts().doc().id, type, authorGroupId };
        return {
          ...buildPost<EventPost>({
            ...context,
            ...authorship,
            tx,
            input,
            before: undefined,
            model,
          }),
          ...listing(false),
          inHelp: false,
          series: { ...series, position: date.position, ownFields: [] },
        };
      });
      for (const date of added) {
        tx.create(posts().doc(date.id), date);
        declineForAbsentMembers(tx, date);
      }
      const earlier = await tx.getAll(dates.map(({ id }) => signUps().doc(id)));
      const regulars = new Set(earlier.flatMap((one) => (one ? everyoneConcerned(one) : [])));
      notifyOfAddedDates(added, [...regulars], { tx, actorId: context.user.id, now: context.now });
      refreshSeriesCards(tx, named);
      return { addedCount: added.length };
    });
  },
  { hourlyLimit: SERIES_LIMITS.hourly },
);
