import { chooseHome, type Municipality } from '@/domain/regions';

import { municipalities } from '../core/collections';

export async function findHome(
  postalCode: string,
  chosenId: string | null | undefined,
): Promise<Municipality> {
  const { docs } = await municipalities().where('postalCodes', 'array-contains', postalCode).get();
  return chooseHome(
    docs.map((doc) => doc.data()),
    chosenId,
  );
}
