import { databaseOn } from '@/lib/api/database';
import { provideServices } from '@/lib/services';

import { clientOf } from './rules';

export const backendOf = (person) => ({ database: databaseOn(clientOf(person)) });

/** From now on the app's own queries go out as that person's. */
export function takePhoneOf(person) {
  provideServices({ backend: backendOf(person), reportFault: console.error });
}

function pageAfter(source, after) {
  return new Promise((resolve, reject) => {
    const stop = source.listen(after, {
      onPage(rows, isLast) {
        stop();
        resolve({ rows, isLast });
      },
      onDisconnect() {},
      onFailure(reason) {
        stop();
        reject(new Error(reason));
      },
    });
  });
}

/** Every row of one of the app's lists, page by page and through the rules. */
export async function rowsOf(source, after?) {
  const { rows, isLast } = await pageAfter(source, after);
  return isLast ? rows : [...rows, ...(await rowsOf(source, rows.at(-1)))];
}

/** The same, with no rows where the rules say no. */
export function rowsUnlessDenied(source) {
  return rowsOf(source).catch((error) => {
    if (error.message !== 'denied') throw error;
    return [];
  });
}
