import { DirectoryError } from './DirectoryError';

const CANTONS = 'AG AI AR BE BL BS FR GE GL GR JU LU NE NW OW SG SH SO SZ TG TI UR VD VS ZG ZH';

/** A canton's abbreviation in capitals, from any letter case. */
export function parseCanton(text: string, line?: number): string {
  const canton = text.trim().toUpperCase();
  if (!CANTONS.split(' ').includes(canton)) {
    throw new DirectoryError(`"${text}" is not a canton. The cantons are ${CANTONS}.`, line);
  }
  return canton;
}
