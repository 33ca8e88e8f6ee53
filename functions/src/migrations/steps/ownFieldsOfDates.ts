import type { SeriesDate } from '@/domain/events/seriesDates';
import { areInStep, dateInputOf, fieldsThatDiffer, includesField } from '@/domain/events/usual';
import { readDates } from '../../events/readDates';
import type { MigrationStep } from '../step';

interface OldPost {
  series?: { id: string; ownFields?: string[] };
}

/** Version 1 did not note what was changed for one date alone: it is what no neighbour shares. */
export const ownFieldsOfDates: MigrationStep = {
  name: 'ownFieldsOfDates',
  // The first date that is met stands for its whole series.
  pageSize: 20,
  collections: {
    async posts({ series }: OldPost, { tx, ref }) {
      if (!series || series.ownFields || !tx.isFirst(`series/${series.id}`)) return;
      const dates = await readDates(tx, series.id);
      for (const [index, date] of dates.entries()) {
        const neighbours = dates.filter((_, other) => Math.abs(other - index) === 1);
        const [first = [], second = first] = neighbours.map((other) => differences(date, other));
        const wasEdited = date.updatedAt !== date.createdAt;
        const ownFields = wasEdited ? first.filter((name) => includesField(second, name)) : [];
        tx.update(ref.parent.doc(date.id), { 'series.ownFields': ownFields });
      }
    },
  },
};

function differences(date: SeriesDate, other: SeriesDate): string[] {
  const names = fieldsThatDiffer(dateInputOf(date), dateInputOf(other));
  return names.filter((name) => name !== 'time' || !areInStep(date, other));
}
