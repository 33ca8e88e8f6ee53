import type { ListedMunicipality } from '@/domain/regions';
import { markCurrentIfEmpty } from '@/functions/src/migrations/migrate';
import { saveRegion } from '@/functions/src/regions/saveRegion';

/** Numbers and postal codes are from the official directory of localities, ©swisstopo. */
const THAL: ListedMunicipality[] = [
  { id: '2421', name: 'Aedermannsdorf', postalCodes: ['4714', '4717'] },
  { id: '2422', name: 'Balsthal', postalCodes: ['4710', '4717'] },
  { id: '2424', name: 'Herbetswil', postalCodes: ['4715', '4716'] },
  { id: '2425', name: 'Holderbank (SO)', postalCodes: ['4718'] },
  { id: '2426', name: 'Laupersdorf', postalCodes: ['4712', '4717'] },
  { id: '2427', name: 'Matzendorf', postalCodes: ['4713', '4717'] },
  { id: '2428', name: 'Mümliswil-Ramiswil', postalCodes: ['4717', '4719'] },
  { id: '2430', name: 'Welschenrohr-Gänsbrunnen', postalCodes: ['4716'] },
];

export async function seedRegion(id = 'thal', places = THAL): Promise<void> {
  await markCurrentIfEmpty();
  await saveRegion({ id, name: 'Thal' }, places);
}
