import { parseCanton } from './cantons';
import { DirectoryError } from './DirectoryError';
import type { ListedMunicipality } from './readDirectory';

/** The municipalities of a canton, given by its abbreviation in any letter case. */
export function selectByCanton(
  directory: ListedMunicipality[],
  abbreviation: string,
): ListedMunicipality[] {
  const wanted = parseCanton(abbreviation);
  const selected = directory.filter(({ canton }) => canton === wanted);
  if (selected.length === 0) {
    throw new DirectoryError(`The file lists no municipality in canton ${wanted}.`);
  }
  return selected;
}

/** The municipalities with these BFS numbers, all of which must be in the directory. */
export function selectByNumbers(
  directory: ListedMunicipality[],
  numbers: string[],
): ListedMunicipality[] {
  const wanted = numbers.map((number) => number.trim().replace(/^0+(?=\d)/, '')).filter(Boolean);
  if (wanted.length === 0) throw new DirectoryError('Name at least one municipality number.');

  const unknown = wanted.filter((number) => !directory.some(({ id }) => id === number));
  if (unknown.length > 0) {
    throw new DirectoryError(
      `The file lists no municipality with the number (BFS-Nr) ${unknown.join(', ')}.`,
    );
  }
  return directory.filter(({ id }) => wanted.includes(id));
}
