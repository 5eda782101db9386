import type {KeyValueStorage} from '../../../src/services/device/types';

export interface TestStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** Makes `setItem` reject, as on a full disk. */
  failWrites(failing?: boolean): void;
}

export function createTestStorage(): TestStorage {
  const items = new Map<string, string>();
  let writesFail = false;

  return {
    items,
    failWrites(failing = true) {
      writesFail = failing;
    },

    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      if (writesFail) {
        throw new Error('The disk is full.');
      }
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
    removeMany: async keys => keys.forEach(key => items.delete(key)),
  };
}
