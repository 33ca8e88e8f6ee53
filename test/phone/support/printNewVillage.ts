import { initializeApp } from 'firebase-admin/app';

import { devServices } from '@/dev/functions/services';

import { foundVillage, newPhone, publish } from '../../support/village';

async function printNewVillage(title) {
  const village = await foundVillage(devServices);
  await publish(await village.resident('Ruedi Fluri'), { title });
  const newcomer = { postalCode: village.balsthal.postalCodes[0], phone: newPhone() };
  console.log(JSON.stringify(newcomer));
}

initializeApp();
void printNewVillage(process.argv[2]);
