import type { EventPost } from '@/domain/events/eventPost';
import { furtherSlots, type Slot } from '@/domain/events/prolong';
import { isSeriesDate, listing, type SeriesDate } from '@/domain/events/seriesDates';
import type { PostInput } from '@/domain/posts/calls';
import { commonFields } from '@/domain/posts/form';
import { refuseUnless } from '@/domain/refusal';
import { prolongSeriesCall, SERIES_LIMITS } from '@/domain/series/calls';
import { shiftInputOf } from '@/domain/shifts/revise';
import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { transact } from '../core/transaction';
import { notifyOfAddedDates } from '../events/notices';
import { readDates } from '../events/readDates';
import { refreshSeriesCards } from '../events/seriesCards';
import { readManagedPost } from '../postBase/access';
import { readAuthorship } from '../postBase/authorship';
import { buildPost } from '../postBase/buildPost';

export const prolongSeries = residentCall(
  prolongSeriesCall,
  ({ postId, until }, context) =>
    transact(async (tx) => {
      const model = await readManagedPost(tx, postId, context.user);
      refuseUnless(isSeriesDate(model), 'invalidInput');
      refuseUnless(model.status !== 'hidden', 'forbidden');
      const [dates, authorship] = await Promise.all([
        readDates(tx, model.series.id),
        readAuthorship(model, context),
      ]);

      const slots = furtherSlots(dates, until, context.now);
      const added = slots.map((slot) => {
        const input = copyOf(model, slot);
        return {
          ...buildPost<EventPost>({ ...context, ...authorship, tx, input, before: undefined }),
          ...listing(false),
          inHelp: false,
          series: { ...model.series, position: slot.position },
          // As old as the other dates, so that the card keeps its place in the feed.
          createdAt: model.createdAt,
          updatedAt: model.updatedAt,
        };
      });
      added.forEach((date) => tx.set(posts().doc(date.id), date));
      notifyOfAddedDates(added, dates, { tx, actorId: context.user.id, now: context.now });
      // Two calls at once take turns, whichever dates they name.
      tx.touch(posts().doc((dates[0] ?? model).id));
      refreshSeriesCards(tx, model);
      return { addedCount: slots.length };
    }),
  { hourlyLimit: SERIES_LIMITS.hourly },
);

/** What was typed for the model, without the answers, comments and thanks that it has had. */
function copyOf(model: SeriesDate, { startsAt, endsAt, allDay }: Slot): PostInput {
  const { place, maxParticipants, shifts } = model.event;
  return {
    id: posts().doc().id,
    ...commonFields(model),
    imageUrls: model.imageUrls,
    event: { startsAt, endsAt, allDay, place, maxParticipants, shifts: shifts.map(shiftInputOf) },
  };
}
