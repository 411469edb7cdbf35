import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const UI_DIRECTORIES = ['screens', 'components', 'navigation', 'contexts', 'hooks'];
const NATIVE_SERVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-share',
];
const UNSUPPORTED_HERMES_GLOBALS = [
  'URL',
  'URLSearchParams',
  'TextDecoder',
  'structuredClone',
  'crypto',
  'btoa',
  'atob',
  'Intl',
];

/** Returns a config that forbids `files` to import from `directories`, dev/, test/ and bench/. */
function restrictImports(files, directories, packages = NATIVE_SERVICE_LIBRARIES) {
  const directoryPattern = [...directories, 'dev', 'test', 'bench'].join('|');
  const patterns = [
    {
      regex: `^\\.{1,2}/(\\.\\./)*(${directoryPattern})(/|$)`,
      message: 'Imports go one way: screens and car, store, services, models.',
    },
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: packages, patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['android/', 'ios/', '**/build/', 'coverage/', 'test-results/', 'vendor/']),
  js.configs.recommended,
  typescript.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['bench/pageProbe.js'], languageOptions: { globals: globals.browser } },
  { files: TEST_FILES, extends: [jest.configs['flat/recommended']] },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...UNSUPPORTED_HERMES_GLOBALS.map((name) => ({
          name,
          message: `The global ${name} is missing or incomplete on Hermes.`,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'toSorted is missing on Hermes.' },
      ],
    },
  },
  restrictImports(['src/**'], ['adapters', 'specs']),
  restrictImports(['src/main.tsx'], []),
  restrictImports(['src/adapters/**'], ['store', 'car', ...UI_DIRECTORIES], []),
  restrictImports(['src/car/**'], ['adapters', 'specs', ...UI_DIRECTORIES]),
  restrictImports(['src/store/**'], ['adapters', 'specs', 'car', ...UI_DIRECTORIES]),
  restrictImports(['src/services/**'], ['adapters', 'specs', 'car', 'store', ...UI_DIRECTORIES]),
  restrictImports(
    ['src/models/**'],
    ['adapters', 'specs', 'car', 'store', 'services', ...UI_DIRECTORIES],
  ),
);
