const expoConfig = require('eslint-config-expo/flat');
const esX = require('eslint-plugin-es-x');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/__tests__/**'];
const PRODUCTION_FILES = ['index.ts', 'App.tsx', 'src/**', 'modules/**'];

const NON_PRODUCTION_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|__tests__)/',
  message: 'Production code must not import from dev/ or test/.',
};

/** Native adapters throw on import without their native side, so only entry points import them. */
const ADAPTER_IMPORTS = {
  regex: '/services/.*/adapters/',
  message: 'Import the service interface. Only an entry point imports an adapter.',
};

const IMPURE_PACKAGE_IMPORTS = {
  regex: '^(?!\\.|date-fns|@googlemaps/polyline-codec)',
  message: 'src/engine imports only src/types and pure libraries.',
};

/** The directories of src/, from the top layer down. Imports stay in a layer or point down. */
const LAYERS = [
  ['screens', 'components', 'hooks', 'navigation'],
  ['runtime'],
  ['stores'],
  ['recorder', 'sync', 'importExport'],
  ['library'],
  ['storage', 'services', 'config'],
  ['utils'],
  ['engine'],
  ['types', 'sprites', 'theme', 'i18n'],
];

const UPWARD_IMPORT_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(getSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(getSourcePath),
  message: 'A layer must not import from a layer above it. Pass a function in instead.',
}));

/** TypeScript's ESNext library declares these built-ins, but Hermes does not implement them. */
const HERMES_RULES = {
  ...esX.configs['flat/no-iterator-helpers'].rules,
  'es-x/no-array-fromasync': 'error',
  'es-x/no-array-prototype-tosorted': ['error', { aggressive: true }],
  'es-x/no-map-groupby': 'error',
  'es-x/no-object-groupby': 'error',
};

function getSourcePath(directoryName) {
  return `./src/${directoryName}`;
}

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['ios/', 'android/', '**/dist/', '**/.expo/', '**/.build/']),
  expoConfig,
  {
    rules: { eqeqeq: 'error', 'no-empty': 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    plugins: { 'es-x': esX },
    rules: {
      ...HERMES_RULES,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(NON_PRODUCTION_IMPORTS, ADAPTER_IMPORTS),
      'import/no-restricted-paths': ['error', { zones: UPWARD_IMPORT_ZONES }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  // A fake implements an asynchronous interface with nothing to await.
  { files: ['dev/fakes/**'], rules: { '@typescript-eslint/require-await': 'off' } },
  { files: ['index.ts'], rules: restrictImports(NON_PRODUCTION_IMPORTS) },
  {
    files: ['src/engine/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(NON_PRODUCTION_IMPORTS, IMPURE_PACKAGE_IMPORTS),
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: './src/engine', from: './src', except: ['./engine', './types'] }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The engine receives time in events.' },
      ],
    },
  },
]);
