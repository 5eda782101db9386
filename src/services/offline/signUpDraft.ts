/**
 * What was typed at sign-up, less the password, kept until the profile exists.
 * Without it the person is asked again, so a storage failure stops nothing.
 */
import type {NewProfile} from '../../domain/account/calls';
import type {KeyValueStorage} from '../device/types';

const PREFIX = 'sign-up/';

const keyOf = (email: string) => PREFIX + email;

export function writeSignUpDraft(
  storage: KeyValueStorage,
  email: string,
  profile: NewProfile,
): Promise<void> {
  return storage.setItem(keyOf(email), JSON.stringify(profile)).catch(() => {});
}

export function readSignUpDraft(
  storage: KeyValueStorage,
  email: string,
): Promise<NewProfile | null> {
  return storage
    .getItem(keyOf(email))
    .then(json => (json ? JSON.parse(json) : null))
    .catch(() => null);
}

export function removeSignUpDraft(
  storage: KeyValueStorage,
  email: string,
): Promise<void> {
  return storage.removeItem(keyOf(email)).catch(() => {});
}

export async function removeEverySignUpDraft(
  storage: KeyValueStorage,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.startsWith(PREFIX)));
}
