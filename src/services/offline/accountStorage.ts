import type {KeyValueStorage} from '../device/types';

/** One account's corner of the phone's storage. */
export interface AccountStorage extends Pick<
  KeyValueStorage,
  'getItem' | 'setItem' | 'removeItem'
> {
  /** Removes all of it, and drops any write that arrives afterwards. */
  erase(): Promise<void>;
}

export function createAccountStorage(
  storage: KeyValueStorage,
  userId: string,
): AccountStorage {
  const prefix = `account/${userId}/`;
  let erased = false;

  return {
    getItem: key => storage.getItem(prefix + key),
    removeItem: key => storage.removeItem(prefix + key),
    async setItem(key, value) {
      if (!erased) {
        await storage.setItem(prefix + key, value);
      }
    },
    async erase() {
      erased = true;
      const keys = await storage.getAllKeys();
      await storage.removeMany(keys.filter(key => key.startsWith(prefix)));
    },
  };
}
