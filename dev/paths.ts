import path from 'node:path';

/** An absolute path in this checkout, whatever the working directory. */
export function fromRoot(...segments: string[]): string {
  return path.resolve(__dirname, '..', ...segments);
}
