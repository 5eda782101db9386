/** Runs the whole app against the emulators, on a phone made of stand-ins. */
import {onlineManager} from '@tanstack/react-query';
import {act, render, waitFor} from '@testing-library/react-native';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {terminate} from 'firebase/firestore';
import App from '../../App';
import {connectEmulators, EMULATOR_OPTIONS} from '../../dev/emulators/client';
import {PASSWORD} from '../../dev/seed/logins';
import {devSettings} from '../../dev/settings';
import {createTestDevice} from '../../dev/standIns/testDevice';
import {newId} from '../../src/domain/ids';
import {createBackend} from '../../src/services/firebase/backend';
import {createInboxGateway} from '../../src/services/push/inboxGateway';
import {emulatorPorts} from './jest/emulatorPorts';
import './server';

const running = new Set();

afterEach(() => Promise.all([...running].map(phone => phone.quit())));

/** Opens the app, signed in as `person` or else signed out. */
export async function launchApp(
  person,
  {
    device = createTestDevice(),
    backend = createBackend(EMULATOR_OPTIONS, inMemoryPersistence, newId()),
    push,
    ports = emulatorPorts,
  } = {},
) {
  connectEmulators(backend, '127.0.0.1', ports);
  if (person) {
    await signInWithEmailAndPassword(backend.auth, person.email, PASSWORD);
  }
  // A new process starts out believing that it is online.
  onlineManager.setOnline(true);
  const dependencies = {
    backend,
    device,
    settings: devSettings,
    push: push ?? createInboxGateway(backend, 'ios'),
  };
  const {unmount} = render(<App dependencies={dependencies} />);

  const phone = {
    device,
    backend,
    setOnline: online => act(() => device.network.setOnline(online)),
    /** Resolves once the phone's storage holds the text. */
    hasSaved: text =>
      waitFor(() =>
        expect([...device.storage.items.values()].join()).toContain(text),
      ),
    async quit() {
      running.delete(phone);
      unmount();
      await terminate(backend.db);
      await deleteApp(backend.auth.app);
    },
    /** Kills the app and opens it again, with the same storage and network. */
    async restart() {
      await phone.quit();
      return launchApp(person, {device, push, ports});
    },
  };
  running.add(phone);
  return phone;
}
