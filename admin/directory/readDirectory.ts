import { parseCanton } from './cantons';
import { DirectoryError } from './DirectoryError';
import { readRows, type Row } from './rows';

export interface ListedMunicipality {
  /** The number given by the Federal Statistical Office (BFS). */
  id: string;
  name: string;
  canton: string;
  postalCodes: string[];
}

/** Liechtenstein, foreign enclaves and lakes are numbered from here. */
const FIRST_NUMBER_OUTSIDE_CANTONS = 7000;

/** A state forest and land that municipalities hold in common, in this and older editions. */
const COMMUNAL_LAND = [2391, 5391, 5394, 6391];

/**
 * Reads 4710 also as 4'710, 4.710 or 4710.0. Both numeric columns hold whole numbers of at most
 * four digits, so a mark after the first of four digits can only separate thousands.
 */
function parseWholeNumber(text: string): number | undefined {
  const digits = /^'?0*([1-9]['’ .,]\d{3}|[1-9]\d{0,3})(?:[.,]0+)?$/.exec(text)?.[1];
  return digits ? Number(digits.replace(/\D/g, '')) : undefined;
}

/** The row's municipality with its one postal code, or nothing for other territory. */
function parseRow(row: Row): ListedMunicipality | undefined {
  const number = parseWholeNumber(row.id);
  if (!number) throw new DirectoryError(`"${row.id}" is not a municipality number.`, row.line);
  if (number >= FIRST_NUMBER_OUTSIDE_CANTONS || COMMUNAL_LAND.includes(number)) return undefined;

  const postalCode = parseWholeNumber(row.postalCode)?.toString();
  if (postalCode?.length !== 4) {
    throw new DirectoryError(`"${row.postalCode}" is not a postal code.`, row.line);
  }
  if (!/^\p{L}[^?]*$/u.test(row.name)) {
    throw new DirectoryError(`"${row.name}" is not the name of a municipality.`, row.line);
  }
  const canton = parseCanton(row.canton, row.line);
  return { id: String(number), name: row.name, canton, postalCodes: [postalCode] };
}

function label({ name, canton }: ListedMunicipality): string {
  return `"${name}" in ${canton}`;
}

/** The Swiss municipalities in swisstopo's postal code directory, in order of their numbers. */
export function readDirectory(bytes: Uint8Array): ListedMunicipality[] {
  const byId = new Map<string, ListedMunicipality>();
  for (const row of readRows(bytes)) {
    const listed = parseRow(row);
    if (!listed) continue;

    const known = byId.get(listed.id) ?? listed;
    if (label(known) !== label(listed)) {
      throw new DirectoryError(
        `Number ${listed.id} is ${label(listed)} here, but ${label(known)} further up.`,
        row.line,
      );
    }
    const postalCodes = [...new Set([...known.postalCodes, ...listed.postalCodes])].sort();
    byId.set(listed.id, { ...listed, postalCodes });
  }
  if (byId.size === 0) throw new DirectoryError('The file lists no Swiss municipality.');
  return [...byId.values()].sort((a, b) => Number(a.id) - Number(b.id));
}
