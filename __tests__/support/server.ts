/** The real handlers, in this process, on emulators emptied before each test. */
import {deleteApp} from 'firebase-admin/app';
import {connectAdmin} from '../../dev/emulators/admin';
import {intercept} from '../../dev/emulators/intercept';
import {createFakePush} from '../../dev/push/fakePush';
import {createContext} from '../../functions/src/core/context';
import {emulatorPorts} from './jest/emulatorPorts';

const adminApp = connectAdmin(emulatorPorts, TEST_PROJECT_ID);

let fixedNow;

export const now = () => fixedNow ?? Date.now();

/** Stops the handlers' clock at an instant, until the test ends. */
export function setNow(instant) {
  fixedNow = instant;
}

/** A second server instance, or one with a service replaced. */
export function anotherInstance(services = {}) {
  return createContext(adminApp, {clock: now, push: server.push, ...services});
}

/** An instance whose sender throws. */
export function withBrokenPush() {
  const send = () => Promise.reject(new Error('The sender is down'));
  return anotherInstance({push: {send}, logError: () => {}});
}

/** The handlers' context. Its `push` is the fake. */
export const server = createContext(adminApp);
intercept(server.db);

export async function store(collection, model) {
  await server.db.collection(collection).doc(model.id).set(model);
  return model;
}

export async function stored(collection, id) {
  return (await server.db.collection(collection).doc(id).get()).data();
}

export async function allStored(collection) {
  return (await server.db.collection(collection).get()).docs.map(document =>
    document.data(),
  );
}

async function empty(port, path, retries = 3) {
  const url = `http://127.0.0.1:${port}/emulator/v1/projects/${TEST_PROJECT_ID}/${path}`;
  const response = await fetch(url, {method: 'DELETE'});
  // A trigger that the last test set off can still be in a transaction.
  if (response.status === 409 && retries > 0) {
    await empty(port, path, retries - 1);
  } else if (!response.ok) {
    throw new Error(`Could not empty ${path}: ${await response.text()}`);
  }
}

export async function resetServer() {
  fixedNow = undefined;
  Object.assign(server, anotherInstance({push: createFakePush()}));
  await Promise.all([
    empty(emulatorPorts.firestore, 'databases/(default)/documents'),
    empty(emulatorPorts.auth, 'accounts'),
  ]);
}

beforeEach(resetServer);
afterAll(async () => {
  await server.db.terminate();
  await deleteApp(adminApp);
});
