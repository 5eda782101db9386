import path from 'node:path';
import type {Platform} from './platforms';
import {runReactNative} from './run';

export function makeBundle(platform: Platform, folder: string) {
  const bundleFile = path.join(folder, 'index.bundle');
  const sourceMapFile = `${bundleFile}.map`;

  runReactNative([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also leave minifying to Hermes.
    '--minify=false',
    // Metro's cache does not notice a change to babel.config.js.
    '--reset-cache',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${folder}`,
  ]);

  return {bundleFile, sourceMapFile};
}
