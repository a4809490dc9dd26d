import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'dev/testing/setup.js'];

const developmentImports = { regex: '(^|/)dev/', message: 'src/ must work with dev/ deleted.' };
const nativeImports = {
  group: [
    '**/native/*',
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-background-fetch',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-date-picker',
    'react-native-html-to-pdf',
    'react-native-keychain',
    'react-native-localize',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Use the interface in services/device; only index.js imports services/native.',
};
const networkImports = {
  group: ['**/services/api/*', '**/services/realtime/*', 'axios', 'socket.io-client'],
  message: 'Diary data never leaves the device.',
};
const impureImports = {
  group: [
    'react',
    'react-native',
    '**/components/*',
    '**/screens/*',
    '**/redux/*',
    '**/services/*',
  ],
  allowTypeImports: true,
  message: 'shared/domain holds pure rules, with no React and no I/O.',
};

// These pass the type check and work in Jest and the preview, but not on a phone.
const hermesMessage = 'Hermes does not provide this.';
const missingHermesGlobals = ['Buffer', 'TextDecoder', 'structuredClone', 'crypto'];
const missingHermesIntl = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['android', 'ios', 'server', 'build', 'test-results', '**/generated'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.{js,mjs}', ...testFiles],
    languageOptions: { globals: { ...globals.node, ...globals.jest, setTimeZone: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        ...missingHermesGlobals.map(name => ({ name, message: hermesMessage })),
      ],
      'no-restricted-properties': [
        'error',
        ...missingHermesIntl.map(property => ({
          object: 'Intl',
          property,
          message: hermesMessage,
        })),
      ],
    },
  },
  restrictImports(['src/**'], [developmentImports, nativeImports]),
  restrictImports(['src/services/native/**'], [developmentImports]),
  restrictImports(['src/shared/domain/**'], [developmentImports, nativeImports, impureImports]),
  restrictImports(
    ['src/screens/DiaryStack/**', 'src/shared/redux/diary/**'],
    [developmentImports, nativeImports, networkImports],
  ),
);
