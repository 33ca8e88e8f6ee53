import { chooseHome, type Municipality, type Region } from '@/domain/regions';
import { municipalities, regions } from '../core/collections';

export async function readRegion(regionId: string): Promise<Region> {
  const region = (await regions().doc(regionId).get()).data();
  if (!region) throw new Error(`The region ${regionId} is missing`);
  return region;
}

export async function municipalitiesWith(postalCode: string): Promise<Municipality[]> {
  const { docs } = await municipalities().where('postalCodes', 'array-contains', postalCode).get();
  return docs.map((doc) => doc.data());
}

export async function findHome(
  postalCode: string,
  chosenId: string | null | undefined,
): Promise<Municipality> {
  return chooseHome(await municipalitiesWith(postalCode), chosenId);
}
