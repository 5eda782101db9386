/**
 * Who was signed in when the app last ran. It makes the launch quick and says
 * whose data to clear. Auth has the last word, so a failure here stops nothing.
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
