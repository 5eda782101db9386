import {statSync} from 'node:fs';
import {run} from './run';

const MAX_MEGABYTES = 7;
const BINARIES = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
// The package declares no command. This is the path that Gradle runs too.
const HERMESC = `node_modules/hermes-compiler/hermesc/${BINARIES}/hermesc`;

/** Compiles the bundle and fails if it is too large. Returns its megabytes. */
export function checkBytecode(bundleFile: string): number {
  const bytecodeFile = `${bundleFile}.hbc`;
  run(HERMESC, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodeFile}`,
    bundleFile,
  ]);

  const megabytes = statSync(bytecodeFile).size / 1_000_000;
  if (megabytes > MAX_MEGABYTES) {
    throw new Error(
      `${bytecodeFile} is ${megabytes.toFixed(2)} MB. The limit is ${MAX_MEGABYTES} MB.`,
    );
  }
  return megabytes;
}
