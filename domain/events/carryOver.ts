/** "This and all later dates": each later date is merged with the edit, against what is usual. */
import { reachesBeyond } from '../accounts/audiences';
import { Merge } from '../merge';
import type { FollowingInput } from '../series/calls';
import { shiftMove, type ShiftMove } from '../shifts/calls';
import { shiftOffset } from '../shifts/move';
import { dayOf } from '../time/days';
import { movedToDay } from '../time/wallClock';
import { withShiftsMoved, type EventEdit } from './edit';
import { isOver } from './event';
import type { SeriesDate } from './seriesDates';
import {
  areInStep,
  dateInputOf,
  fieldsThatDiffer,
  includesField,
  modelFor,
  pickDateFields,
  timesAt,
  usualInput,
  type DateInput,
} from './usual';

const CONTENT_FIELDS = ['title', 'body', 'pictures', 'documents'];

interface SeriesEdit {
  /** As it was before the edit. */
  date: SeriesDate;
  input: DateInput;
  following?: FollowingInput | null;
}

/** What becomes of one later date. */
export interface LaterDate {
  date: SeriesDate;
  input: DateInput;
  /** What `input` would be if the date gave up its own values. */
  overruled: DateInput;
  changes: boolean;
  /** Of the fields that are carried over, those in which it has a value of its own. */
  conflicts: string[];
  /** What is left of its `series.ownFields`. */
  ownFields: string[];
}

export interface CarryOver {
  /** The fields that the later dates are to take. */
  fields: string[];
  /** The fields that the edit leaves alone, and in which its date is unlike the series. */
  unusualFields: string[];
  laterDates: LaterDate[];
}

/** An edit that changes nothing carries over what was changed for its date alone. */
export function carryOver(edit: SeriesEdit, dates: SeriesDate[], now: number): CarryOver {
  const { date, input, following } = edit;
  const { position, ownFields } = date.series;
  const later = dates
    .filter(({ series, event }) => series.position > position && !isOver(event, now))
    .sort((one, other) => one.series.position - other.series.position);

  const timeModel = modelFor('time', [date, ...later]);
  const usual = withEvent(usualInput([date, ...later]), timesAt(position, timeModel));
  const changed = fieldsThatDiffer(dateInputOf(date), input);
  // What a moderator has hidden must not come back in the later dates.
  const isHidden = date.status === 'hidden';
  const unusualFields = fieldsThatDiffer(usual, dateInputOf(date)).filter(
    (name) => !isHidden && includesField(ownFields, name) && !includesField(changed, name),
  );
  const chosen = following?.fields ?? (changed.length > 0 ? [] : ownFields);
  const fields = [...new Set([...changed, ...(isHidden ? [] : chosen)])];
  const edited = withEvent(input, asEditOfUsual(edit, usual.event, fields.includes('time')));

  function carryTo(other: SeriesDate): LaterDate {
    const stored = dateInputOf(other);
    const slot = other.series.position;
    const base = withEvent(usual, timesAt(slot, areInStep(timeModel, other) ? other : timeModel));
    const keepsDay = dayOf(edited.event.startsAt) === dayOf(usual.event.startsAt);
    const times = keepsDay
      ? movedToDay(edited.event, base.event.startsAt)
      : timesAt(slot, { ...date, event: edited.event });

    const takesReaders =
      fields.includes('readers') && !fieldsThatDiffer(base, stored).includes('readers');
    // What is written for members goes into a more public date only if the editor says so.
    const guarded = !takesReaders && reachesBeyond(stored, edited) ? CONTENT_FIELDS : [];

    function mergedBy(merge: Merge): DateInput {
      const field = merge.fieldsOf({ base, edited: withEvent(edited, times), stored }, guarded);
      const merged = pickDateFields(
        (name, valueIn) => (includesField(fields, name) ? field(name, valueIn) : valueIn(stored)),
        [stored, edited, base],
      );
      return withEvent(merged, { shiftMove: edited.event.shiftMove });
    }

    const isOverruled = following?.overruledIds?.includes(other.id) ?? false;
    const merge = new Merge(() => isOverruled);
    const merged = mergedBy(merge);
    const kept = isOverruled ? [] : merge.conflicts;
    return {
      date: other,
      input: merged,
      overruled: kept.length > 0 ? mergedBy(new Merge(() => true)) : merged,
      changes: merge.changed.length > 0,
      conflicts: merge.conflicts,
      ownFields: other.series.ownFields.filter(
        (name) => !includesField(fields, name) || includesField(kept, name),
      ),
    };
  }
  return { fields, unusualFields, laterDates: later.map(carryTo) };
}

/**
 * The edit that would take a usual date to where this one ends up. If the date was moved earlier,
 * its shifts show whether they moved along then.
 */
function asEditOfUsual(
  { date, input }: SeriesEdit,
  usual: EventEdit,
  movesDates: boolean,
): EventEdit {
  const { event } = input;
  const result = withShiftsMoved(event, shiftOffset(date.event, event, event.shiftMove));
  const editWith = (move: ShiftMove): EventEdit => ({
    ...withShiftsMoved(result, -shiftOffset(usual, event, move)),
    shiftMove: move,
  });
  if (!movesDates) return editWith('byDays');

  const hasUsualShift = ({ shifts }: EventEdit): boolean =>
    shifts.some(({ id, hours }) =>
      usual.shifts.some((one) => one.id === id && hours && one.hours?.from === hours.from),
    );
  const candidates = [event.shiftMove, ...shiftMove.options].map(editWith);
  return candidates.find(hasUsualShift) ?? editWith(event.shiftMove);
}

function withEvent(input: DateInput, event: Partial<EventEdit>): DateInput {
  return { ...input, event: { ...input.event, ...event } };
}
