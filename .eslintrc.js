const hermes = require('./scripts/lint/hermes');
const layers = require('./scripts/lint/layers');
const libraries = require('./scripts/lint/libraries');
const strings = require('./scripts/lint/strings');

const SHIPPED = ['./index.js', './App.tsx', 'src/**', 'libs/**'];
const TESTS = ['*.test.{js,ts,tsx}', 'test/**', 'bench/**'];

const BARREL = {
  selector: 'ExportAllDeclaration, ExportNamedDeclaration[source]',
  message: 'Import a name from the file that defines it.',
};
const BROWSER_BRANCH = {
  selector:
    'BinaryExpression[left.property.name="OS"][right.value="web"], Identifier[name="__DEV__"]',
  message: 'Stand-ins are handed in by dev/. The app never picks one.',
};
const SHIPPED_SYNTAX = [BARREL, BROWSER_BRANCH, ...hermes.syntax];
const EFFECTS = [
  'console',
  'fetch',
  'performance',
  'setInterval',
  'setTimeout',
].map(name => ({ name, message: 'libs/core has no I/O and no clock.' }));

const source = (files, rules) => ({ files, excludedFiles: TESTS, rules });
const without = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { patterns: [libraries.AI_SDKS, ...patterns] },
  ],
});

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['@typescript-eslint', 'import', 'i18next'],
  env: { es2022: true },
  ignorePatterns: [
    '/android',
    '/ios',
    '/build',
    '/dist',
    '/test-results',
    '/vendor',
  ],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'import/no-duplicates': 'error',
    'import/no-extraneous-dependencies': 'error',
    'max-lines': ['error', 300],
  },
  overrides: [
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest' } },
    { files: ['*.mjs', ...TESTS], env: { node: true } },
    { files: ['test/support/**'], env: { jest: true } },
    // Playwright's `expect` takes a message as well.
    { files: ['test/journeys/**'], rules: { 'jest/valid-expect': 'off' } },
    source([...SHIPPED, 'dev/**'], {
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-restricted-paths': ['error', layers],
      'no-restricted-syntax': ['error', BARREL],
    }),
    source(SHIPPED, {
      'import/no-extraneous-dependencies': [
        'error',
        { devDependencies: false },
      ],
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', ...hermes.globals],
      'no-restricted-properties': ['error', ...hermes.properties],
      'no-restricted-syntax': ['error', ...SHIPPED_SYNTAX],
      ...without(libraries.NATIVE),
    }),
    source(['./index.js', 'libs/device/**'], without()),
    source(['src/widgets/**'], without(libraries.NATIVE_BUT_WIDGETS)),
    source(['libs/core/**'], {
      'no-restricted-globals': ['error', ...hermes.globals, ...EFFECTS],
      ...without(libraries.NATIVE, libraries.IMPURE, libraries.RANDOM_IDS),
    }),
    source(['src/**', 'libs/components/**'], {
      'i18next/no-literal-string': ['error', strings.literals],
      'no-restricted-syntax': ['error', ...SHIPPED_SYNTAX, ...strings.syntax],
    }),
  ],
};
