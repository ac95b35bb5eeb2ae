const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const NOT_IN_HERMES = 'Hermes does not implement this API.';

const RESTRICTED_PACKAGES = [
  {
    name: '@react-native-async-storage/async-storage',
    importNames: ['default'],
    message: 'The default export is the legacy store, which has no atomic write on iOS.',
  },
  ...['date-fns', 'date-fns/locale', '@expo-google-fonts/fredoka'].map((name) => ({
    name,
    allowTypeImports: true,
    message: 'Import by subpath: Metro bundles everything that an index module exports.',
  })),
];

const RESTRICTED_PROPERTIES = [
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property, message: NOT_IN_HERMES })),
  ...['toSorted', 'formatRange', 'formatToParts'].map((property) => ({
    property,
    message: NOT_IN_HERMES,
  })),
  { object: 'Array', property: 'fromAsync', message: NOT_IN_HERMES },
];

const RESTRICTED_GLOBALS = [
  ...['crypto', 'Iterator', 'structuredClone'].map((name) => ({ name, message: NOT_IN_HERMES })),
  ...['fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
    name,
    message: 'The app makes no network request.',
  })),
];

// Matches map.values().filter(…), but not Object.values(record).filter(…).
const ITERATOR_HELPER_CALL = {
  selector:
    'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
    "[object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!='Object']",
  message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
};

const REACT_NATIVE_IMPORTS = {
  regex: '^(@?react|@?expo|zustand)',
  message: 'This layer must run in plain Node.',
};

const UI_DIRECTORIES = ['components', 'hooks', 'navigation', 'screens'];

/** Forbids `files` to import from `directories`, dev/, test/ and bench/. */
function restrictImports(files, directories, ...otherPatterns) {
  const directoryPattern = {
    regex: `^(\\./|(\\.\\./)+)(${[...directories, 'bench', 'dev', 'test'].join('|')})/`,
    message: 'Imports run one way: screens → state → storage and services → core.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: RESTRICTED_PACKAGES, patterns: [directoryPattern, ...otherPatterns] },
      ],
    },
  };
}

const APP_FILES = ['*.tsx', 'src/**/*.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['android/', 'ios/', 'build/', 'coverage/', '**/dist/', '**/.expo/']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    // The compiler reports the same faults without parsing every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL],
    },
  },
  restrictImports(APP_FILES, []),
  restrictImports(['src/{components,constants,hooks,widgets}/**'], ['screens']),
  restrictImports(['src/state/**'], UI_DIRECTORIES),
  restrictImports(['src/services/**'], [...UI_DIRECTORIES, 'state', 'widgets']),
  restrictImports(
    ['src/storage/**'],
    [...UI_DIRECTORIES, 'state', 'widgets'],
    REACT_NATIVE_IMPORTS,
  ),
  restrictImports(
    ['src/core/**'],
    [...UI_DIRECTORIES, 'constants', 'services', 'state', 'storage', 'widgets'],
    REACT_NATIVE_IMPORTS,
  ),
]);
