import { refuseUnless } from './refusal';

export interface Municipality {
  id: string;
  name: string;
  postalCodes: string[];
  regionId: string;
}

export interface Region {
  id: string;
  name: string;
  /** In the order of their names. */
  municipalityIds: string[];
  /** Repeated here, so that one read names them all. */
  municipalityNames: Record<string, string>;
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
