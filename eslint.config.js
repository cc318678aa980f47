import {readdirSync} from 'node:fs';
import path from 'node:path';
import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// A folder may import from its own row and the rows below it, never from a row above.
const APP_LAYERS = [
  ['containers'],
  ['components', 'hooks'],
  ['sagas'],
  ['store'],
  ['utils'],
  ['styles'],
];
const SERVER_LAYERS = [
  ['sandbox'],
  ['operations', 'reports'],
  [
    'trading',
    'funding',
    'custody',
    'portfolio',
    'identity',
    'alerts',
    'support',
  ],
  ['accounts', 'market', 'payments', 'notifications', 'live', 'legal'],
  ['ledger'],
  ['platform'],
];

function layerZones(root, layers) {
  const paths = folders => folders.map(folder => `${root}/${folder}`);
  return layers.slice(1).map((layer, above) => ({
    target: paths(layer),
    from: paths(layers.slice(0, above + 1).flat()),
    message: 'Imports point down the layers in eslint.config.js.',
  }));
}

const CONTAINERS = 'app/src/containers';

// RootStack puts the screens together, and so is the only one to know the others.
const containerZones = readdirSync(path.join(import.meta.dirname, CONTAINERS))
  .filter(name => name !== 'RootStack')
  .map(name => ({
    target: `${CONTAINERS}/${name}`,
    from: CONTAINERS,
    except: [`./${name}`],
    message: 'What two screens share belongs in components, hooks or utils.',
  }));

const zones = [
  ...containerZones,
  ...layerZones('app/src', APP_LAYERS),
  ...layerZones('server/src', SERVER_LAYERS),
  {
    target: 'server/src/app.js',
    from: 'server/src/sandbox',
    message: 'Only main.js knows the sandbox.',
  },
  {target: ['core/src', 'app/src'], from: 'server'},
  {target: ['core/src', 'server/src'], from: 'app'},
];

// Hermes formats through doubles, differently on each OS version, and Node and Chromium hide that.
const USE_CORE_FORMAT = 'Format numbers with @exchange/core/format.';
const restrictedProperties = [
  {object: 'Intl', property: 'NumberFormat', message: USE_CORE_FORMAT},
  {property: 'toLocaleString', message: USE_CORE_FORMAT},
  {
    property: 'absoluteFillObject',
    message: 'Phones no longer have it: use StyleSheet.absoluteFill.',
  },
];

const RAW_AMOUNTS = {
  name: '@exchange/core/format',
  importNames: ['formatAmount', 'formatFiat'],
  message:
    'These ignore "Hide balances". Use <Amount> or usePrint; for a limit, or a sum being confirmed, formatUnhidden.',
};

const APP_SOURCE = ['app/index.js', 'app/{src,env}/**/*.js', 'app/web/**/*.js'];
const APP_TESTS = ['app/test/**/*.js'];

export default [
  {
    ignores: [
      '**/dist/',
      '**/.cache/',
      '.data/',
      'test-results/',
      'app/{android,ios,vendor}/',
    ],
  },
  js.configs.recommended,
  {
    plugins: {import: importPlugin},
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    languageOptions: {
      ecmaVersion: 'latest',
      globals: globals['shared-node-browser'],
    },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': [
        'node',
        path.join(import.meta.dirname, 'scripts/support/coreResolver.cjs'),
      ],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
      'no-var': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': [
        'error',
        {basePath: import.meta.dirname, zones},
      ],
    },
  },
  {
    ignores: [...APP_SOURCE, 'core/src/**'],
    languageOptions: {globals: globals.nodeBuiltin},
  },
  {
    files: ['app/*.config.js', '**/*.cjs', ...APP_TESTS],
    languageOptions: {globals: globals.node},
  },
  {
    files: [...APP_SOURCE, 'core/src/**', 'server/src/**'],
    rules: {'no-restricted-properties': ['error', ...restrictedProperties]},
  },
  ...[
    react.configs.flat.recommended,
    react.configs.flat['jsx-runtime'],
    reactHooks.configs.flat.recommended,
  ].map(config => ({...config, files: [...APP_SOURCE, ...APP_TESTS]})),
  {
    files: [...APP_SOURCE, ...APP_TESTS],
    settings: {react: {version: 'detect'}},
    languageOptions: {
      globals: {
        __DEV__: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    rules: {
      'react/prop-types': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExportNamedDeclaration[source.value="react-native-paper"]',
          message:
            'Import it, then export it: this form puts all of Paper in the phone bundles.',
        },
      ],
      'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
    },
  },
  {
    files: ['app/src/**'],
    rules: {'no-restricted-imports': ['error', RAW_AMOUNTS]},
  },
  {
    files: ['app/src/utils/**'],
    rules: {
      'no-restricted-imports': ['error', RAW_AMOUNTS, 'react', 'react-redux'],
    },
  },
  {files: APP_TESTS, languageOptions: {globals: globals.jest}},
  // Browser tests and benchmarks hand functions to the page.
  {
    files: ['**/*.web.js', 'app/web/**/*.js', 'e2e/**', 'bench/**'],
    languageOptions: {globals: globals.browser},
  },
];
