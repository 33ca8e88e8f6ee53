import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from './types';

/** Some iOS releases refuse values above 2048 bytes, and a character takes up to four. */
const PIECE = /(?:[\uD800-\uDBFF][\uDC00-\uDFFF]|[^]){1,500}/g;

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Firebase's keys hold colons and brackets, which the store refuses. */
function storable(key: string): string {
  return key.replace(/[^a-z\d-]/gi, (character) => `_${character.charCodeAt(0)}_`);
}

async function pieceKeysOf(key: string): Promise<string[]> {
  const index = await SecureStore.getItemAsync(storable(key), OPTIONS);
  return index ? index.split(',').map((name) => `${storable(key)}.${name}`) : [];
}

async function deleteAll(keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => SecureStore.deleteItemAsync(key, OPTIONS)));
}

/**
 * A value is stored in pieces, and its key holds their names. New pieces go beside the old ones
 * and the names are written last, so an interrupted write leaves the old value whole.
 */
export const secrets: SecretStore = {
  async getItem(key) {
    const keys = await pieceKeysOf(key);
    const pieces = await Promise.all(keys.map((each) => SecureStore.getItemAsync(each, OPTIONS)));
    return pieces.length === 0 || pieces.includes(null) ? null : pieces.join('');
  },

  async setItem(key, value) {
    const oldKeys = await pieceKeysOf(key);
    const side = oldKeys[0]?.endsWith('.a0') ? 'b' : 'a';
    const names: string[] = [];
    for (const piece of value.match(PIECE) ?? []) {
      const name = `${side}${names.length}`;
      await SecureStore.setItemAsync(`${storable(key)}.${name}`, piece, OPTIONS);
      names.push(name);
    }
    await SecureStore.setItemAsync(storable(key), names.join(','), OPTIONS);
    await deleteAll(oldKeys);
  },

  async removeItem(key) {
    await deleteAll([storable(key), ...(await pieceKeysOf(key))]);
  },
};
