// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {checkAutolinking} from './autolinking';
import {makeBundle} from './bundle';
import {checkBytecode} from './bytecode';
import {runCodegen} from './codegen';
import {checkFunctions} from './functions';
import {PLATFORMS, type Platform} from './platforms';
import {checkSources} from './sources';

function checkPlatform(platform: Platform): void {
  const folder = path.join('build', 'release', platform);
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});

  const libraries = checkAutolinking(platform);
  runCodegen(platform, folder);
  console.log(
    `${platform}: ${libraries} native libraries link, codegen passes`,
  );

  const {bundleFile, sourceMapFile} = makeBundle(platform, folder);
  const modules = checkSources(sourceMapFile);
  console.log(`${platform}: ${modules} modules, none from dev/`);

  const megabytes = checkBytecode(bundleFile);
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
}

try {
  PLATFORMS.forEach(checkPlatform);
  checkFunctions();
  console.log('functions: a copy installs and loads outside the repository');
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
