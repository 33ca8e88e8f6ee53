import { ENDPOINTS } from '@/functions/src/createFunctions';

import { server } from '../../support/server';

/** Every function with that kind of trigger, by name and as it is deployed. */
export function deployedWith(trigger) {
  return ENDPOINTS.map(({ name, deploy }) => [name, deploy(server.services)]).filter(
    ([, one]) => one.__endpoint[trigger],
  );
}
