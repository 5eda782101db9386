import {readFileSync} from 'node:fs';
import path from 'node:path';

/** Fails if the bundle holds anything from dev/. Returns its number of modules. */
export function checkSources(sourceMapFile: string): number {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapFile, 'utf8'),
  );
  const files = sources.map(source => path.relative('.', source));

  // Paths in another form would let everything through.
  if (!files.includes('index.js')) {
    throw new Error(`${sourceMapFile} does not list index.js.`);
  }
  const devFiles = files.filter(file => file.startsWith(`dev${path.sep}`));
  if (devFiles.length > 0) {
    throw new Error(`The release bundle holds ${devFiles.join(', ')}.`);
  }
  return files.length;
}
