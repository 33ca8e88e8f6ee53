import type { Region } from '@/domain/regions';

import { regions } from '../core/collections';

export async function readRegion(regionId: string): Promise<Region> {
  const region = (await regions().doc(regionId).get()).data();
  if (!region) throw new Error(`The region ${regionId} is missing`);
  return region;
}
