import { refuseUnless } from './refusal';

/** A municipality as the official directory lists it. Its id is its BFS number. */
export interface ListedMunicipality {
  id: string;
  name: string;
  postalCodes: string[];
}

export interface Municipality extends ListedMunicipality {
  regionId: string;
}

export interface Region {
  id: string;
  name: string;
  /** In the order of their names. */
  municipalityIds: string[];
  /** Repeated here, so that one read names them all. */
  municipalityNames: Record<string, string>;
  /** An older app asks to be updated. It stands here because every app watches its region. */
  minAppVersion?: string;
  /** By public audience: when its newest open request or offer of help appeared, or 0. */
  newestHelp?: Record<string, number>;
}

export function regionOf(
  named: Pick<Region, 'id' | 'name'>,
  places: ListedMunicipality[],
  before?: Region,
): Region {
  const added = Object.fromEntries(places.map(({ id, name }) => [id, name]));
  const municipalityNames = { ...before?.municipalityNames, ...added };
  const municipalityIds = Object.entries(municipalityNames)
    .sort(([, one], [, other]) => one.localeCompare(other, 'de'))
    .map(([id]) => id);
  return { ...before, ...named, municipalityIds, municipalityNames };
}

export function municipalityName(region: Region, municipalityId: string): string {
  return region.municipalityNames[municipalityId] ?? municipalityId;
}

/** The home among a postal code's municipalities. Where there are several, the person chooses. */
export function chooseHome(candidates: Municipality[], chosenId?: string | null): Municipality {
  refuseUnless(candidates.length > 0, 'postalCodeNotServed', 'postalCode');
  const home = candidates.find(({ id }) => candidates.length === 1 || id === chosenId);
  refuseUnless(home, 'chooseMunicipality', 'municipalityId');
  return home;
}
