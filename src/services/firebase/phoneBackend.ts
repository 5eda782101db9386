import type {FirebaseOptions} from 'firebase/app';
import {getReactNativePersistence} from 'firebase/auth';
import type {KeyValueStorage} from '../device/types';
import {createBackend, type Backend} from './backend';

/** Keeps the member signed in across restarts. */
export function createPhoneBackend(
  options: FirebaseOptions,
  storage: KeyValueStorage,
): Backend {
  return createBackend(options, getReactNativePersistence(storage));
}
