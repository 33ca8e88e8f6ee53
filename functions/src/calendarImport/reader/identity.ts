import { createHash } from 'node:crypto';

import { groupBy } from '@/domain/groupBy';
import { dayOf } from './clock';
import type { Entry } from './entry';

/** A short digest that is safe in a document id, whatever characters the parts hold. */
export function keyOf(...parts: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
}

type Trait = (entry: Entry) => unknown;

/** What tells entries apart where a UID does not, from what is edited least to most. */
const TRAITS: Trait[] = [
  ({ title, start }) => [title, dayOf(start.clock)],
  ({ start }) => [start.clock, start.isDay],
  ({ place }) => place,
  ({ length, rules, added }) => [length, rules.map(({ text }) => text), [...added]],
  ({ description }) => description,
];

function byContent(entries: Entry[], base: string, [trait, ...finer]: Trait[]): [string, Entry][] {
  if (!trait) return entries.map((entry) => [base, entry]);
  return groupBy(entries, trait).flatMap((alike) => {
    const [shared] = alike.map(trait);
    return byContent(alike, keyOf(base, shared), alike.length > 1 ? finer : []);
  });
}

/** A lower SEQUENCE alone is not enough, since some programs give every entry the same UID. */
function isRevisedBy(latest: Entry, entry: Entry): boolean {
  const sameDay = dayOf(entry.start.clock) === dayOf(latest.start.clock);
  return entry.revision < latest.revision && (sameDay || entry.title === latest.title);
}

/**
 * The distinct entries under one UID (or none), each by a name that lasts across exports. That is
 * the UID where it is enough, and otherwise as little of the content as tells them apart.
 */
export function identify(entries: Entry[], uid: string): Map<string, Entry> {
  const latestFirst = [...entries].sort((a, b) => b.revision - a.revision);
  const copies = groupBy(latestFirst, (entry) => TRAITS.map((trait) => trait(entry)));
  const distinct = copies.flatMap((alike) => alike.slice(0, 1));

  const [latest, ...others] = distinct;
  if (uid && latest && others.every((entry) => isRevisedBy(latest, entry))) {
    return new Map([[uid, latest]]);
  }
  return new Map(byContent(distinct, uid, TRAITS));
}
