import type {KeyValueStorage} from '../../../src/services/device/types';

export const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
};
