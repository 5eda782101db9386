import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fromRoot} from './paths';

export const METRO_PORT = 8081;

export function startMetro(host: string): {stop(): Promise<void>} {
  const metro = spawn(
    fromRoot('node_modules/.bin/react-native'),
    ['start', '--no-interactive', `--host=${host}`, `--port=${METRO_PORT}`],
    {cwd: fromRoot(), stdio: ['ignore', 'inherit', 'inherit']},
  );
  const exited = once(metro, 'exit');
  return {
    async stop() {
      metro.kill();
      await exited;
    },
  };
}
