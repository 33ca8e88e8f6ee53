export const keychain = new Map();

/** The native half of expo-secure-store, with the size limit of the strictest iOS. */
export const native = {
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  async setValueWithKeyAsync(value, key) {
    if (Buffer.byteLength(value) > 2048) throw new Error('The value is too large.');
    keychain.set(key, Buffer.from(value).toString());
  },
};
