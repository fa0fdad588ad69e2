const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const restrictImports = (target, from) => ({ target, from });

module.exports = defineConfig([
  globalIgnores(['build/', 'dist/', 'screenshots/', 'test-results/', '**/.expo/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            restrictImports(['./src', './App.js', './index.js'], './dev'),
            restrictImports('./src/components', [
              './src/screens',
              './src/stores',
              './src/services',
            ]),
            restrictImports(['./src/services', './src/stores', './src/hooks'], './src/screens'),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', 'e2e/**', 'bench/**', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
    // A Playwright fixture destructures its first argument and calls a function named "use".
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
