import {spawnSync} from 'node:child_process';
import {findProgram} from '../findProgram';

export function requireEmulatorTools(): void {
  if (!findProgram('firebase')) {
    throw new Error(
      'The Firebase CLI is not on PATH. Install it with `npm install --global firebase-tools@14`.',
    );
  }
  // Run rather than looked up: macOS has a `java` command even without Java.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java is not on PATH. Install Java 17 or later, which the Firestore emulator runs on.',
    );
  }
}
