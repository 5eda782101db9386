const {readdirSync} = require('node:fs');
const path = require('node:path');

const screenFolders = readdirSync(path.join(__dirname, 'src/screen'));

const folderBorders = [
  {
    target: ['./index.js', './App.tsx', './src', './functions'],
    from: ['./dev', './__tests__'],
    message: 'A release must work with dev/ and the tests deleted.',
  },
  {
    target: ['./index.js', './App.tsx', './src'],
    from: './functions',
    message: 'What the app and the functions share belongs in src/domain.',
  },
  {
    target: ['./src/domain', './functions'],
    from: './src',
    except: ['./domain'],
    message: 'Of src/, only src/domain may run on the server.',
  },
  {
    target: './src/components',
    from: './src/services',
    message: 'Shared components take their data as props.',
  },
  ...screenFolders.map(folder => ({
    target: `./src/screen/${folder}`,
    from: './src/screen',
    except: [`./${folder}`],
    message: 'What two features share belongs in src/components or src/hooks.',
  })),
];

// Patterns read like .gitignore: the leading slash spares local files of the same name.
const firebasePackages = {
  group: ['/firebase', '/firebase-*', '/@firebase'],
  message: 'In the app, only src/services talks to Firebase.',
};

const reactPackages = {
  group: ['/react', '/react-*', '/@react-*', '/@tanstack', '/formik'],
  message: 'src/domain also runs on the server, without React.',
};

const notInHermes = 'Hermes lacks this: it passes tests and fails on a phone.';

const hermesBans = {
  'no-restricted-globals': [
    'error',
    {name: 'structuredClone', message: notInHermes},
    {name: 'crypto', message: notInHermes},
    {name: 'TextDecoder', message: notInHermes},
    {name: 'URL', message: "React Native's URL accepts invalid addresses."},
  ],
  'no-restricted-properties': [
    'error',
    {property: 'toSorted', message: notInHermes},
    {object: 'Object', property: 'groupBy', message: notInHermes},
    {object: 'Map', property: 'groupBy', message: notInHermes},
    {object: 'Intl', property: 'RelativeTimeFormat', message: notInHermes},
    {object: 'Intl', property: 'PluralRules', message: notInHermes},
    {object: 'Intl', property: 'ListFormat', message: notInHermes},
  ],
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  plugins: ['import'],
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/vendor/',
    '/build/',
    '/coverage/',
    '/functions/lib/',
  ],
  settings: {
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: folderBorders},
    ],
    'import/order': [
      'error',
      {alphabetize: {order: 'asc', caseInsensitive: true}},
    ],
    'no-void': ['error', {allowAsStatement: true}],
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      extends: ['plugin:@typescript-eslint/strict'],
      rules: {
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: '**/*.test.*',
      rules: hermesBans,
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: 'src/services/**',
      rules: {
        'no-restricted-imports': ['error', {patterns: [firebasePackages]}],
      },
    },
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [firebasePackages, reactPackages]},
        ],
      },
    },
    {files: ['*.test.*'], rules: {'import/no-restricted-paths': 'off'}},
  ],
};
