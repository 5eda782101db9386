import {newId} from '../../domain/ids';
import type {AccountStorage} from '../offline/accountStorage';

const KEY = 'device-token';

/** With no vendor to issue one, the phone names itself, once for each sign-in. */
export async function deviceToken(storage: AccountStorage): Promise<string> {
  const token = (await storage.getItem(KEY)) ?? newId();
  await storage.setItem(KEY, token);
  return token;
}
