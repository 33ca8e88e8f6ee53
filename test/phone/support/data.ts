import { devServices } from '@/dev/functions/services';

import { openDemo } from '../../support/demo';
import { foundVillage, publish } from '../../support/village';

/**
 * Sets up the demo and a village for newcomers. It runs before Jest, which resolves packages as a
 * phone does and so cannot load the server's code.
 */
export async function preparePhoneData() {
  const tours = await openDemo();
  const village = await foundVillage(devServices);
  const title = 'The fountain runs again';
  const { id } = await publish(await village.resident('Ruedi Fluri'), { title });
  const [postalCode] = village.balsthal.postalCodes;
  process.env.TILIA_PHONE_DATA = JSON.stringify({ tours, postalCode, post: { id, title } });
}
