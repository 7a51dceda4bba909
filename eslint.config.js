const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A feature imports only from the lines above its own.
const FEATURE_LINES = [
  ['subscription', 'lock'],
  ['profiles', 'attachments'],
  ['holders'],
  ['documents'],
  ['capture', 'search', 'forms'],
  ['plans', 'visits', 'chip', 'sharing'],
  ['smart-fill', 'csv', 'reminders', 'verified-cards', 'trip-check', 'backup', 'voice-and-watch'],
  ['replacement', 'protection', 'pdf-import'],
  ['wallet', 'settings'],
];

const TESTS = ['**/*.test.ts', '**/*.test.tsx'];
const NOT_IN_HERMES = 'Hermes lacks this: tests would pass and the phone would crash.';

const everywhereInSource = [
  { regex: '^@(dev|test)/|/(dev|test)/', message: 'Stand-ins are handed in by an entry point.' },
  { regex: '^date-fns$', message: 'Import date-fns/<function>: Metro bundles whole modules.' },
  {
    regex: '^@/features/[^/]+/(?!headless$)',
    message: "Import a feature's index.ts or headless.ts.",
  },
];

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...everywhereInSource, ...patterns] }],
    },
  };
}

const featureOrder = FEATURE_LINES.flatMap((line, index) =>
  line.map((feature) =>
    restrictImports(
      [`src/features/${feature}/**`],
      {
        regex: `^@/(root|app|phone|features/(${FEATURE_LINES.slice(index).flat().join('|')}))(/|$)`,
        message: 'A feature imports only from the lines above its own.',
      },
      {
        regex: `^(\\.\\./)+(${FEATURE_LINES.flat().join('|')})/`,
        message: 'Import another feature as @/features/<name>.',
      },
    ),
  ),
);

module.exports = defineConfig([
  {
    ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', 'dev/preview/public/'],
  },
  expo,
  {
    settings: { 'import/internal-regex': '^@(dev|test)?/' },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // The compiler checks these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TESTS, 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // A jest.mock factory runs before the imports.
  { files: [...TESTS, 'test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'Temporal', 'WebAssembly', 'Iterator'].map((name) => ({
          name,
          message: NOT_IN_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'groupBy',
          'fromBase64',
          'DisplayNames',
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
          'Segmenter',
        ].map((property) => ({ property, message: NOT_IN_HERMES })),
      ],
    },
  },
  restrictImports(['src/**', 'index.ts']),
  restrictImports(['src/lib/**'], {
    regex: '^@/(?!lib/)',
    message: 'src/lib is the bottom layer, and imports nothing above it.',
  }),
  restrictImports(['src/shared/**', 'src/phone/**'], {
    regex: '^@/(?!lib/|shared/)',
    message: 'Shared components and phone adapters know no feature.',
  }),
  ...featureOrder,
]);
