const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const foldersIn = (parent) =>
  readdirSync(`src/${parent}`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => `${parent}/${name}`);

// From the top down. A folder imports only from the rows below its own, so those in one row never meet.
const LAYERS = [
  ['app'],
  ['screens'],
  foldersIn('features'),
  ['components/pattern'],
  ['data/backup'],
  ['data/sets'],
  ['data/songs'],
  ['data/pedal'],
  ['data/settings'],
  ['data/collection'],
  ['core/analysis', 'core/export', 'core/preview'],
  ['core/ranking'],
  ['core/catalog'],
  ['core/rhythm'],
  ['core/audio'],
  ['core/music'],
  ['components/ui'],
  ['hooks'],
  ['lib'],
  ['constants', 'locales'],
];

const unplaced = ['components', 'core', 'data'].flatMap(foldersIn).filter((f) => !LAYERS.flat().includes(f));
if (unplaced.length > 0) throw new Error(`Give ${unplaced.join(' and ')} a place in LAYERS`);

const zones = LAYERS.flatMap((row, depth) =>
  row.map((folder) => ({
    target: `src/${folder}`,
    from: [...LAYERS.slice(0, depth).flat(), ...row.filter((other) => other !== folder)].map(
      (f) => `src/${f}`,
    ),
    message: `${folder} imports only from the layers below it.`,
  })),
).filter(({ from }) => from.length > 0);

const forbidImports = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

module.exports = defineConfig([
  expoConfig,
  { ignores: ['dist', 'cli/dist', '.cache', '.expo', 'android', 'ios', 'test-results', 'playwright-report'] },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['src/core/**'],
    // The decoders are the platforms' own.
    ignores: ['**/*.test.*', 'src/core/audio/**'],
    rules: forbidImports(
      '^(@?react|@?expo|@?tamagui|node:|@/components|@/hooks|@/lib/storage)',
      'The core also runs in Node and on a bare Hermes VM: no React, storage or platform module.',
    ),
  },
]);
