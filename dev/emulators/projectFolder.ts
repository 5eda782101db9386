import {copyFile, mkdir, symlink, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'esbuild';
import firebaseJson from '../../firebase.json';
import {bundleOptions} from '../functions/bundleOptions';
import {fromRoot} from '../paths';
import {findFreePort, LOOPBACK} from '../ports';
import type {EmulatorPorts} from './address';

/** The CLI takes ports only from firebase.json, so each suite has its own. */
export async function writeConfig(
  folder: string,
  host: string,
  ports: EmulatorPorts,
): Promise<void> {
  const config = {
    firestore: {rules: fromRoot(firebaseJson.firestore.rules)},
    functions: firebaseJson.functions,
    emulators: {
      ...firebaseJson.emulators,
      auth: {host, port: ports.auth},
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: await findFreePort(),
      },
      functions: {host, port: ports.functions},
      // The CLI starts these too, by default on ports that suites would fight over.
      hub: {host: LOOPBACK, port: await findFreePort()},
      logging: {host: LOOPBACK, port: await findFreePort()},
      eventarc: {host: LOOPBACK, port: await findFreePort()},
      tasks: {host: LOOPBACK, port: await findFreePort()},
    },
  };
  await writeFile(path.join(folder, 'firebase.json'), JSON.stringify(config));
}

export function functionsFolderIn(folder: string): string {
  return path.join(folder, firebaseJson.functions.source);
}

/**
 * The emulator restarts its functions when their files change, so a shared
 * build would let one suite's start interrupt another's tests.
 */
export async function buildFunctionsInto(folder: string): Promise<void> {
  const target = functionsFolderIn(folder);
  await mkdir(target);
  await copyFile(
    fromRoot('functions/package.json'),
    path.join(target, 'package.json'),
  );
  // npm splits a workspace's packages between these two folders.
  await symlink(fromRoot('node_modules'), path.join(folder, 'node_modules'));
  await symlink(
    fromRoot('functions/node_modules'),
    path.join(target, 'node_modules'),
  );
  await build(bundleOptions(target));
}
