/** Zurich: residents' data stays in Switzerland. */
export const SERVER_LOCATION = 'europe-west6';

/** Every date is shown and entered in the region's time, wherever the phone or server is. */
export const TIME_ZONE = 'Europe/Zurich';

/** A deployed function's address is this, a slash and its name. */
export function functionsOrigin(projectId: string): string {
  return `https://${SERVER_LOCATION}-${projectId}.cloudfunctions.net`;
}
