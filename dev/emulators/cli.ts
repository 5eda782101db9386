import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, existsSync, openSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {fromRoot} from '../paths';
import {findFreePort} from '../ports';
import {PROJECT_ID} from './address';

export interface CliOptions {
  /** False leaves the Functions emulator out. */
  functions?: boolean;
  /** The most memory that the Firestore emulator's heap may take. */
  heapMb?: number;
  /** Prints the emulators' warnings and the functions' logs. */
  showLogs?: boolean;
}

async function emulatorFlags(functions: boolean): Promise<string[]> {
  if (!functions) {
    return ['--only=auth,firestore'];
  }
  return [
    '--only=auth,firestore,functions',
    // One process then runs all functions, a call at a time, not a process each.
    `--inspect-functions=${await findFreePort()}`,
  ];
}

/** Resolves, once the emulators answer, with a function that stops them. */
export async function runCli(
  folder: string,
  {functions = true, heapMb = 768, showLogs = false}: CliOptions,
): Promise<() => Promise<void>> {
  const readyFile = path.join(folder, 'ready');
  const logFile = path.join(folder, 'cli.log');
  const log = openSync(logFile, 'w');
  const output = showLogs ? 'inherit' : log;

  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      `--project=${PROJECT_ID}`,
      '--log-verbosity=QUIET',
      '--non-interactive',
      ...(await emulatorFlags(functions)),
      `node "${fromRoot('dev/emulators/holdOpen.js')}"`,
    ],
    {
      cwd: folder,
      // Out of Ctrl-C's reach: an interrupted CLI can leave its JVM running.
      detached: true,
      stdio: ['pipe', output, output],
      env: {
        ...process.env,
        READY_FILE: readyFile,
        // The CLI keeps a file here per project id, which all suites share.
        TMPDIR: folder,
        JAVA_TOOL_OPTIONS: `${process.env.JAVA_TOOL_OPTIONS ?? ''} -Xmx${heapMb}m`,
        NODE_OPTIONS: `--require "${fromRoot('dev/emulators/noKeepAlive.js')}"`,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: 'true',
        // Lists the functions through a file, where the default guesses a port.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  closeSync(log);
  const exited = once(cli, 'exit');

  while (!existsSync(readyFile)) {
    const exit = await Promise.race([exited, sleep(100)]);
    if (exit) {
      throw new Error(
        `The emulators did not start.\n${readFileSync(logFile, 'utf8')}`,
      );
    }
  }

  async function stop() {
    cli.stdin?.destroy();
    await exited;
  }

  // The CLI carries on after this, and every call would then be "not found".
  const startLog = readFileSync(logFile, 'utf8');
  if (startLog.includes('Failed to load function definition')) {
    await stop();
    throw new Error(`The functions did not load.\n${startLog}`);
  }
  return stop;
}
