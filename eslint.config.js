const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  expoConfig,
  { ignores: ['dist', 'cli/dist', '.cache', '.expo', 'android', 'ios', 'test-results', 'playwright-report'] },
  {
    // The engine and the ranking also run in Node and on a bare Hermes VM.
    files: ['src/features/{rhythm,patterns}/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|@?tamagui|node:|@/components|@/hooks)',
              message: 'Rhythm and pattern logic imports no React and no platform module.',
            },
          ],
        },
      ],
    },
  },
]);
