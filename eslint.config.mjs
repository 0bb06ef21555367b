import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** The layers of `src` that each layer may import. */
const LAYER_DEPENDENCIES = {
  domain: [],
  ui: [],
  services: ['domain'],
  adapters: ['services', 'domain', 'ui'],
  persistence: ['services', 'domain'],
  notifications: ['services', 'domain'],
  store: ['persistence', 'notifications', 'services', 'domain'],
  components: ['ui', 'store', 'services', 'domain'],
  screens: ['components', 'ui', 'store', 'services', 'domain'],
  app: ['screens', 'components', 'ui', 'store', 'services', 'domain'],
};

const importZones = [
  { target: './src', from: ['./dev', './test', './scripts', './bench'] },
  ...Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...dependencies].map((name) => `./${name}`),
  })),
];

const MISSING_HERMES_APIS = [
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
].map((api) => ({ ...api, message: 'Hermes does not implement it.' }));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

export default defineConfig(
  { ignores: ['android', 'ios', 'dist', 'vendor'] },
  js.configs.recommended,
  tseslint.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'TextDecoder', 'crypto', 'window', 'document', '__DEV__'],
      'no-restricted-properties': ['error', ...MISSING_HERMES_APIS],
      'no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns'].map((name) => ({
          name,
          message: 'Metro does not tree-shake: import the subpath.',
          allowTypeImports: true,
        })),
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
    },
  },
);
