import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  getFirestore,
  type Firestore,
} from 'firebase/firestore';
import {getFunctions, type Functions} from 'firebase/functions';
import {FUNCTIONS_REGION} from '../../domain/callables';

export interface Backend {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export function createBackend(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): Backend {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, {persistence}),
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

/** Left alone, Firestore waits up to a minute between attempts to reconnect. */
export async function restartConnection(
  {db}: Backend,
  online: boolean,
): Promise<void> {
  await Promise.all([disableNetwork(db), online && enableNetwork(db)]);
}
