import { refuseUnless } from '@/domain/refusal';
import type { Municipality, Region } from '@/domain/regions';

import { municipalities, regions } from '../core/collections';

/** The municipality of a postal code. Where it has several, the person must have chosen. */
export async function findHome(
  postalCode: string,
  chosenId: string | null | undefined,
): Promise<Municipality> {
  const { docs } = await municipalities().where('postalCodes', 'array-contains', postalCode).get();
  refuseUnless(docs.length > 0, 'postalCodeNotServed');
  const [home, another] = docs.filter(({ id }) => !chosenId || id === chosenId);
  refuseUnless(home && !another, 'chooseMunicipality');
  return home.data();
}

export async function readRegion(regionId: string): Promise<Region> {
  const region = (await regions().doc(regionId).get()).data();
  if (!region) throw new Error(`The region ${regionId} is missing`);
  return region;
}
