import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {context, type BuildContext} from 'esbuild';
import {bundleOptions} from '../functions/bundleOptions';
import {findFreePort, LOOPBACK} from '../ports';
import type {EmulatorPorts} from './address';
import {runCli, type CliOptions} from './cli';
import {requireEmulatorTools} from './prerequisites';
import {
  buildFunctionsInto,
  functionsFolderIn,
  writeConfig,
} from './projectFolder';

interface EmulatorOptions extends CliOptions {
  /** Free ports by default. */
  ports?: EmulatorPorts;
  /** The address to listen on; loopback by default. */
  host?: string;
  /** Rebuilds and reloads the functions when their source changes. */
  watch?: boolean;
}

export interface Emulators {
  ports: EmulatorPorts;
  stop(): Promise<void>;
}

const PORT_TAKEN = /port taken|EADDRINUSE|address already in use/i;

/** Starts a private, empty suite with this checkout's rules and functions. */
export async function startEmulators(
  options: EmulatorOptions = {},
): Promise<Emulators> {
  requireEmulatorTools();
  try {
    return await startSuite(options);
  } catch (error) {
    // Another process can take a free port before the emulator binds it.
    if (!options.ports && PORT_TAKEN.test(String(error))) {
      return startSuite(options);
    }
    throw error;
  }
}

async function startSuite(options: EmulatorOptions): Promise<Emulators> {
  const {host = LOOPBACK, functions = true, watch = false} = options;
  const ports = options.ports ?? {
    auth: await findFreePort(),
    firestore: await findFreePort(),
    functions: await findFreePort(),
  };
  const folder = await mkdtemp(path.join(tmpdir(), 'spotwell-'));
  let watcher: BuildContext | undefined;
  let stopCli: (() => Promise<void>) | undefined;

  async function stop() {
    await stopCli?.();
    await watcher?.dispose();
    await rm(folder, {recursive: true, force: true});
  }

  try {
    await writeConfig(folder, host, ports);
    if (functions) {
      await buildFunctionsInto(folder);
    }
    if (watch) {
      watcher = await context(bundleOptions(functionsFolderIn(folder)));
      await watcher.watch();
    }
    stopCli = await runCli(folder, options);
    return {ports, stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
