import path from 'node:path';
import type {Platform} from './platforms';
import {runReactNative} from './run';

export function runCodegen(platform: Platform, folder: string): void {
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${path.join(folder, 'codegen')}`,
  ]);
}
