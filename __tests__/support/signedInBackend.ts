import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {terminate} from 'firebase/firestore';
import {connectEmulators, EMULATOR_OPTIONS} from '../../dev/emulators/client';
import {PASSWORD} from '../../dev/seed/logins';
import {newId} from '../../src/domain/ids';
import {createBackend} from '../../src/services/firebase/backend';
import {emulatorPorts} from './jest/emulatorPorts';

const backends = [];

afterEach(async () => {
  for (const {db, auth} of backends.splice(0)) {
    await terminate(db);
    await deleteApp(auth.app);
  }
});

/** The phone's Firebase SDK with the person's token, and no app around it. */
export async function signedInBackend({email}) {
  const backend = createBackend(EMULATOR_OPTIONS, inMemoryPersistence, newId());
  backends.push(backend);
  connectEmulators(backend, '127.0.0.1', emulatorPorts);
  await signInWithEmailAndPassword(backend.auth, email, PASSWORD);
  return backend;
}
