import {spawnSync} from 'node:child_process';

/** Returns what the command printed, and shows it only if the command fails. */
export function run(command: string, args: string[], cwd?: string): string {
  const {error, status, stdout, stderr} = spawnSync(command, args, {
    cwd,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(`${command} ${args.join(' ')} failed:\n${stdout}${stderr}`);
  }
  return stdout;
}

export function runReactNative(args: string[]): string {
  return run('npx', ['react-native', ...args]);
}
