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
