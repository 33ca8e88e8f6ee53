/** An event's fields as an edit sees them. */
import { dequal } from 'dequal';
import type { Merge, PickField, Versions } from '../merge';
import type { ShiftInput, ShiftMove } from '../shifts/calls';
import { movedShift, shiftOffset } from '../shifts/move';
import { inWholeDays } from '../time/days';
import type { EventInput } from './calls';

/** What an organiser says about answering. */
export interface AnswerOptions {
  /** How many further guests one answer may bring. */
  maxExtraGuests: number;
  /** "Answer by", counted back from the first day, so that it moves with the event. */
  answerDaysBefore: number | null;
  /** The group's members come unless they decline. */
  everyoneComes: boolean;
}

export function answerOptionsOf(
  input: Pick<EventInput, keyof AnswerOptions>,
  before: Pick<EventInput, keyof AnswerOptions> = {},
): AnswerOptions {
  // Null takes "Answer by" away.
  const { answerDaysBefore = before.answerDaysBefore } = input;
  return {
    maxExtraGuests: input.maxExtraGuests ?? before.maxExtraGuests ?? 0,
    answerDaysBefore: answerDaysBefore ?? null,
    everyoneComes: input.everyoneComes ?? before.everyoneComes ?? false,
  };
}

/** An input that leaves nothing out. Its shifts are as they lie before the event moves. */
export interface EventEdit extends Omit<EventInput, keyof AnswerOptions>, AnswerOptions {
  allDay: boolean;
  maxParticipants: number | null;
  shifts: ShiftInput[];
  shiftMove: ShiftMove;
}

export function eventEditOf(input: EventInput, before: EventInput): EventEdit {
  const known = (before.shifts ?? []).map((shift) => movedShift(shift, 0));
  // Without `shiftMove`, hours that the input changes count from its own first day.
  const offset = input.shiftMove ? 0 : shiftOffset(before, input, 'byDays');
  const keepsHours = ({ id, hours }: ShiftInput): boolean =>
    known.some((shift) => shift.id === id && dequal(shift.hours, hours));
  return {
    ...input,
    ...(input.allDay && inWholeDays(input)),
    ...answerOptionsOf(input, before),
    allDay: input.allDay ?? false,
    maxParticipants: input.maxParticipants ?? null,
    shifts: input.shifts?.map((one) => movedShift(one, keepsHours(one) ? 0 : -offset)) ?? known,
    shiftMove: input.shiftMove ?? 'byDays',
  };
}

export function withShiftsMoved(edit: EventEdit, offset: number): EventEdit {
  return { ...edit, shifts: edit.shifts.map((shift) => movedShift(shift, offset)) };
}

/** Puts an event together from versions of it. Shifts come in the order of `versions`. */
export function pickEventFields(
  field: PickField<EventEdit>,
  versions: EventEdit[],
): Omit<EventEdit, 'shiftMove'> {
  const shiftIds = new Set(versions.flatMap(({ shifts }) => shifts.map(({ id }) => id)));
  return {
    ...field('time', ({ startsAt, endsAt, allDay }) => ({ startsAt, endsAt, allDay })),
    place: field('place', ({ place }) => place),
    maxParticipants: field('maximum', ({ maxParticipants }) => maxParticipants),
    maxExtraGuests: field('extraGuests', ({ maxExtraGuests }) => maxExtraGuests),
    answerDaysBefore: field('answerBy', ({ answerDaysBefore }) => answerDaysBefore),
    everyoneComes: field('everyoneComes', ({ everyoneComes }) => everyoneComes),
    shifts: [...shiftIds].flatMap((id) => pickShift(id, field, versions) ?? []),
  };
}

/** A shift that was added or removed is one field. Any other is three. */
function pickShift(
  id: string,
  field: PickField<EventEdit>,
  versions: EventEdit[],
): ShiftInput | undefined {
  const shiftIn = ({ shifts }: EventEdit) => shifts.find((shift) => shift.id === id);
  if (!versions.every(shiftIn)) return field(`shift.${id}`, shiftIn);
  const part = <Key extends keyof ShiftInput>(key: Key): ShiftInput[Key] =>
    field(`shift.${id}.${key}`, (version) => (shiftIn(version) as ShiftInput)[key]);
  return { id, label: part('label'), needed: part('needed'), hours: part('hours') };
}

/** The id of the shift that a field belongs to, if any. */
export function shiftIdOf(fieldName: string): string | undefined {
  return fieldName.split('.')[1];
}

export function mergedEvent(versions: Versions<EventInput>, merge: Merge): EventEdit {
  const stored = eventEditOf(versions.stored, versions.stored);
  // The event may have moved meanwhile, so all hours are counted from its present first day.
  const offset = shiftOffset(versions.base, stored, 'byDays');
  const base = withShiftsMoved(eventEditOf(versions.base, versions.base), offset);
  const edited = withShiftsMoved(eventEditOf(versions.edited, versions.base), offset);
  const field = merge.fieldsOf({ base, edited, stored });
  return { ...pickEventFields(field, [stored, edited, base]), shiftMove: edited.shiftMove };
}
