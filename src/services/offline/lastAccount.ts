/**
 * Who was signed in when the app last ran. It only makes the launch quick, and
 * Auth has the last word, so a storage failure here is harmless.
 */
import type {KeyValueStorage} from '../device/types';

const KEY = 'last-account';

export function readLastAccount(
  storage: KeyValueStorage,
): Promise<string | null> {
  return storage.getItem(KEY).catch(() => null);
}

export async function writeLastAccount(
  storage: KeyValueStorage,
  userId: string | null,
): Promise<void> {
  const write = userId ? storage.setItem(KEY, userId) : storage.removeItem(KEY);
  await write.catch(() => {});
}
