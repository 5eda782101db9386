import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import firebaseJson from '../../firebase.json';
import {run} from './run';

const {source, ignore} = firebaseJson.functions;

/**
 * Fails unless the folder that a deployment uploads installs and loads. Inside
 * the repository, the app's packages would hide one that it does not declare.
 */
export function checkFunctions(): void {
  run('npm', ['run', 'build:functions']);

  const copy = mkdtempSync(path.join(tmpdir(), 'spotwell-functions-'));
  try {
    cpSync(source, copy, {
      recursive: true,
      filter: file => !ignore.includes(path.basename(file)),
    });
    run('npm', ['install', '--omit=dev', '--no-audit', '--no-fund'], copy);
    run('node', ['.'], copy);
  } finally {
    rmSync(copy, {recursive: true, force: true});
  }
}
