import type { User } from '../accounts/user';
import { NO_SPOT, type Spot } from '../participants';
import { ownEntries } from '../postBase/ownAnswers';
import { refuseUnless } from '../refusal';
import type { Period } from '../time/days';
import type { AnswerInput } from './calls';
import type { AnswerOptions } from './edit';

/** Who comes on one answer. They take their places together or not at all. */
export interface Party {
  /** False where a parent only sends a child. */
  withSelf: boolean;
  dependantIds: string[];
  extraGuests: number;
}

export const ALONE: Party = { withSelf: true, dependantIds: [], extraGuests: 0 };
export const NOBODY: Party = { ...ALONE, withSelf: false };

export function sizeOf({ withSelf, dependantIds, extraGuests }: Party = ALONE): number {
  return Number(withSelf) + dependantIds.length + extraGuests;
}

/** What one person has said to an event and its shifts. */
export interface Answer extends Spot {
  /** Left out for someone who comes alone. */
  party?: Party;
  /** By id: the shifts that they have or wait for. */
  shifts: Record<string, Spot>;
}

export const NO_ANSWER: Answer = { ...NO_SPOT, shifts: {} };

/** With enough of its event for a list to know whether, and how, to ask for it. */
export interface OwnAnswer extends Answer, Period {
  audiences: string[];
}

export const ownEventAnswers = ownEntries<OwnAnswer>('events');

export function helps({ shifts }: Answer): boolean {
  return Object.keys(shifts).length > 0;
}

/** The party that an answer asks for. What it does not mention stays as it was. */
export function partyIn(
  input: AnswerInput,
  person: User,
  event: AnswerOptions,
  before = ALONE,
): Party {
  const party = withKnownDependants(person, {
    withSelf: input.withSelf ?? before.withSelf,
    dependantIds: input.dependantIds ?? before.dependantIds,
    extraGuests: input.extraGuests ?? before.extraGuests,
  });
  const allowed = Math.max(event.maxExtraGuests, before.extraGuests);
  refuseUnless(party.extraGuests <= allowed, 'tooManyGuests', 'extraGuests');
  refuseUnless(
    (input.dependantIds ?? []).every((id) => party.dependantIds.includes(id)),
    'notFound',
  );
  refuseUnless(hasSomeone(party), 'chooseWhoComes');
  return party;
}

export function withKnownDependants({ dependants = [] }: User, party: Party): Party {
  const dependantIds = dependants
    .map(({ id }) => id)
    .filter((id) => party.dependantIds.includes(id));
  return { ...party, dependantIds };
}

/** Further guests do not come by themselves. */
export function hasSomeone({ withSelf, dependantIds }: Party): boolean {
  return withSelf || dependantIds.length > 0;
}

/** Null stands for the person who answers. */
export function isInParty(party: Party, dependantId: string | null): boolean {
  return dependantId ? party.dependantIds.includes(dependantId) : party.withSelf;
}

export function withInParty(party: Party, dependantId: string | null, isIn: boolean): Party {
  if (!dependantId) return { ...party, withSelf: isIn };
  const others = party.dependantIds.filter((id) => id !== dependantId);
  return { ...party, dependantIds: isIn ? [...others, dependantId] : others };
}

export function mayBringOthers(
  { dependants = [] }: { dependants?: unknown[] },
  event: AnswerOptions,
): boolean {
  return dependants.length > 0 || event.maxExtraGuests > 0;
}
