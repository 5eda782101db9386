import type {InlineConfig} from 'vite';
import type {EmulatorPorts} from '../emulators/address';
import {fromRoot} from '../paths';
import {worklets} from './worklets';

export interface PreviewOptions {
  emulatorPorts: EmulatorPorts;
  host: string;
  port: number;
  /** Whether an edit updates the open page. */
  watch: boolean;
}

const plainExtensions = ['.mjs', '.js', '.ts', '.jsx', '.tsx', '.json'];

// Libraries keep their browser code in .web files. The app itself has none.
const extensions = [
  ...plainExtensions.map(extension => `.web${extension}`),
  ...plainExtensions,
];

export function viteConfig({
  emulatorPorts,
  host,
  port,
  watch,
}: PreviewOptions): InlineConfig {
  return {
    configFile: false,
    root: fromRoot('dev/preview'),
    publicDir: fromRoot('dev/media'),
    // Outside node_modules, which checkouts may share.
    cacheDir: fromRoot('build/vite'),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [worklets()],
    define: {
      global: 'globalThis',
      __DEV__: 'true',
      EMULATOR_PORTS: JSON.stringify(emulatorPorts),
    },
    resolve: {alias: {'react-native': 'react-native-web'}, extensions},
    optimizeDeps: {
      // Compiled JSX imports this. Found late, it would reload the first visit.
      include: ['react/jsx-dev-runtime'],
      rolldownOptions: {
        plugins: [worklets()],
        resolve: {extensions},
        moduleTypes: {'.js': 'jsx'},
      },
    },
    server: {host, port, strictPort: true, watch: watch ? {} : null},
  };
}
