import type {FirebaseOptions} from 'firebase/app';
import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {Backend} from '../../src/services/firebase/backend';
import {PROJECT_ID, type EmulatorPorts} from './address';

export const EMULATOR_OPTIONS: FirebaseOptions = {
  projectId: PROJECT_ID,
  apiKey: 'emulator',
};

export function connectEmulators(
  {auth, db, functions}: Backend,
  host: string,
  ports: EmulatorPorts,
): void {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(db, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
