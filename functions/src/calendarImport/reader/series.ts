import { groupBy } from '@/domain/groupBy';
import { isChange, type Change, type Entry } from './entry';
import { identify, keyOf } from './identity';
import { clockInSeries, instantOf } from './moment';
import { hasStart } from './starts';

/** An entry with the changes to its dates. A single date is a series of one. */
export interface Series {
  id: string;
  entry: Entry;
  changes: Change[];
}

/** Where several series share a UID, a change belongs to one that has the date it replaces. */
function ownerOf(change: Change, candidates: Series[]): Series | undefined {
  if (change.uid && candidates.length === 1) return candidates[0];
  const matching = candidates.filter(({ entry }) =>
    hasStart(entry, clockInSeries(change.replaces, entry.start)),
  );
  return matching.find(({ entry }) => entry.title === change.title) ?? matching[0];
}

function seriesOfUid(entries: Entry[]): Series[] {
  const uid = entries[0]?.uid ?? '';
  const originals = entries.filter((entry) => !isChange(entry));
  const series = [...identify(originals, uid)].map(([id, entry]): Series => ({
    id,
    entry,
    changes: [],
  }));

  // An export may hold a changed date without its series.
  const strays = new Map<string, Series>();
  for (const change of entries.filter(isChange).sort((a, b) => a.revision - b.revision)) {
    const owner = ownerOf(change, series);
    if (owner) {
      owner.changes.push(change);
    } else {
      const id = keyOf(uid || change.title, instantOf(change.replaces));
      strays.set(id, { id, entry: { ...change, rules: [] }, changes: [] });
    }
  }
  return [...series, ...strays.values()];
}

export function groupIntoSeries(entries: Entry[]): Series[] {
  return groupBy(entries, ({ uid }) => uid).flatMap(seriesOfUid);
}
