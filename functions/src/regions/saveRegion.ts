import { regionOf, type ListedMunicipality, type Region } from '@/domain/regions';
import { municipalities, regions } from '../core/collections';
import { enqueue } from '../core/jobs';
import { transact } from '../core/transaction';
import { widenRegion } from './widenRegion';

/** Creates the region, or updates and adds municipalities. None ever leaves, with its residents. */
export function saveRegion(
  named: Pick<Region, 'id' | 'name'>,
  places: ListedMunicipality[],
): Promise<Region> {
  const regionId = named.id;
  return transact(async (tx) => {
    const [before, stored] = await Promise.all([
      tx.get(regions().doc(regionId)),
      tx.getAll(places.map(({ id }) => municipalities().doc(id))),
    ]);
    const taken = stored.find((one) => one && one.regionId !== regionId);
    if (taken) throw new Error(`${taken.name} already belongs to the region "${taken.regionId}".`);

    const region = regionOf(named, places, before);
    tx.set(regions().doc(regionId), region);
    for (const { id, name, postalCodes } of places) {
      tx.set(municipalities().doc(id), { id, name, postalCodes, regionId });
    }
    const hasGrown = before && region.municipalityIds.length > before.municipalityIds.length;
    if (hasGrown) enqueue(tx, widenRegion, { regionId });
    return region;
  });
}
