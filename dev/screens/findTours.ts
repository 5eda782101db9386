import {readdirSync} from 'node:fs';
import path from 'node:path';
import {fromRoot} from '../paths';

/** The wanted tours' names, or all of them when none is named. */
export function findTours(wanted: string[]): string[] {
  const all = readdirSync(fromRoot('dev/screens/tours'))
    .filter(file => file.endsWith('.ts'))
    .map(file => path.basename(file, '.ts'))
    .sort();
  const unknown = wanted.find(name => !all.includes(name));
  if (unknown) {
    throw new Error(
      `There is no tour "${unknown}". Choose from: ${all.join(', ')}.`,
    );
  }
  return wanted.length > 0 ? wanted : all;
}
