import {transformAsync, type ParserOptions} from '@babel/core';
import type {Plugin} from 'vite';
import {fromRoot} from '../paths';

function syntaxOf(filename: string): ParserOptions['plugins'] {
  if (filename.endsWith('.ts')) {
    return ['typescript'];
  }
  return filename.endsWith('.tsx') ? ['typescript', 'jsx'] : ['jsx'];
}

/** Runs the Babel plugin that Reanimated needs, as Metro does for the phone. */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        // Vite's cache holds dependencies that have been through this already.
        id: {include: /\.[jt]sx?$/, exclude: /\/deps\//},
        code: /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: fromRoot(),
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: syntaxOf(filename)},
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ? {code: result.code, map: result.map} : null;
      },
    },
  };
}
