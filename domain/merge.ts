import { dequal } from 'dequal';
import { Refusal } from './refusal';

export interface Versions<Version> {
  /** What the editor started from. */
  base: Version;
  edited: Version;
  /** What stands now, with whatever others have changed since `base`. */
  stored: Version;
}

/** Decides the value of one field. Values that only make sense together are one field. */
export type PickField<Version> = <Value>(
  name: string,
  valueIn: (version: Version) => Value,
) => Value;

/**
 * A three-way merge, field by field. A field that only one side changed takes that change. Where both
 * changed it, the stored value stays unless `editWins`.
 */
export class Merge {
  /** The fields in which the result differs from the stored version. */
  readonly changed: string[] = [];
  /** The fields that the two sides changed to different values. */
  readonly conflicts: string[] = [];

  constructor(private readonly editWins: (name: string) => boolean = () => false) {}

  /** The fields in `guarded` count as changed by others, whatever they hold. */
  fieldsOf<Version>(versions: Versions<Version>, guarded: string[] = []): PickField<Version> {
    return (name, valueIn) => {
      const { base, edited, stored } = mapVersions(versions, valueIn);
      if (dequal(edited, base) || dequal(edited, stored)) return stored;
      if (!dequal(stored, base) || guarded.includes(name)) {
        this.conflicts.push(name);
        if (!this.editWins(name)) return stored;
      }
      this.changed.push(name);
      return edited;
    };
  }
}

/** Puts a whole version together from its fields. */
export type MergeVersions<Version> = (versions: Versions<Version>, merge: Merge) => Version;

/** For two people's edits: neither wins without the later one having seen both. */
export function mergeOrRefuse<Version>(
  mergeVersions: MergeVersions<Version>,
  versions: Versions<Version>,
): Version {
  const merge = new Merge();
  const merged = mergeVersions(versions, merge);
  if (merge.conflicts.length > 0)
    throw new Refusal('editConflict', { fields: merge.conflicts.join() });
  return merged;
}

export function mapVersions<Version, Part>(
  { base, edited, stored }: Versions<Version>,
  partOf: (version: Version) => Part,
): Versions<Part> {
  return { base: partOf(base), edited: partOf(edited), stored: partOf(stored) };
}
