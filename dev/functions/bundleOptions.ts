import path from 'node:path';
import type {BuildOptions} from 'esbuild';
import manifest from '../../functions/package.json';
import {fromRoot} from '../paths';

/**
 * A deployment uploads only the functions folder, so the bundle takes in
 * everything that its package.json does not install, src/domain above all.
 */
export function bundleOptions(functionsFolder: string): BuildOptions {
  return {
    entryPoints: [fromRoot('functions/src/index.ts')],
    outfile: path.join(functionsFolder, manifest.main),
    bundle: true,
    external: Object.keys(manifest.dependencies),
    platform: 'node',
    // Production runs Node 22, but the emulator uses the developer's own.
    target: 'node20',
    sourcemap: true,
    logLevel: 'warning',
  };
}
