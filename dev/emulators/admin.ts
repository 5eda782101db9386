import {randomUUID} from 'node:crypto';
import {initializeApp, type App} from 'firebase-admin/app';
import {LOOPBACK} from '../ports';
import {PROJECT_ID, type EmulatorPorts} from './address';

/**
 * The Admin SDK finds emulators through the environment, so a process talks
 * to one suite at a time.
 */
export function connectAdmin(
  ports: EmulatorPorts,
  projectId = PROJECT_ID,
): App {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
  // Otherwise the SDK probes a cloud metadata address for credentials.
  process.env.METADATA_SERVER_DETECTION = 'none';
  return initializeApp({projectId}, `emulator-${randomUUID()}`);
}
