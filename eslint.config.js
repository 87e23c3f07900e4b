const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** The other directories of src/ that each one may import. */
const ALLOWED_IMPORTS = {
  content: [],
  domain: ['content'],
  storage: ['domain', 'content'],
  store: ['storage', 'domain', 'content'],
  ui: [],
};

const LAYER_ZONES = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const NETWORK_MESSAGE = 'The app must make no network request.';
const HERMES_MESSAGE = 'Node and Chromium have this API, but Hermes does not.';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const BROWSER_GLOBALS = ['window', 'document', 'localStorage', 'crypto', 'Intl'];
const NETWORK_IMPORTS = {
  paths: [
    { name: 'react-native', importNames: ['Linking', 'Networking', 'Image'], message: NETWORK_MESSAGE },
  ],
  patterns: [
    {
      group: [
        'expo/fetch',
        'expo-linking',
        'expo-file-system',
        'expo-updates',
        'expo-web-browser',
        'react-native-webview',
      ],
      message: NETWORK_MESSAGE,
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', 'test-results', '**/.expo']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['*.ts', '{app,src,dev,plugins,scripts,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...LAYER_ZONES, { target: '.', from: ['./dev', './test'] }] },
      ],
      'no-restricted-imports': ['error', NETWORK_IMPORTS],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...BROWSER_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['global', 'globalThis', 'self'].map((name) => ({
          name,
          message: 'This exposes the restricted globals.',
        })),
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
      'no-restricted-properties': ['error', { property: 'toSorted', message: HERMES_MESSAGE }],
      'no-console': 'error',
    },
  },
  {
    files: ['src/{content,domain}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo)', message: 'Content and domain code must be platform-independent.' },
          ],
        },
      ],
    },
  },
]);
