const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const HERMES_MESSAGE = 'Hermes does not implement this, although the browser preview does.';
const missingFromHermes = [
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { property: 'formatToParts' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'DurationFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const SWALLOWED_ERROR_MESSAGE = 'Report, rethrow or convert the error instead of discarding it.';
const swallowedErrors = [
  'CatchClause > BlockStatement[body.length=0]',
  "CallExpression[callee.property.name='catch'] > :function[body.body.length=0]",
  "CallExpression[callee.property.name='catch'] > :function > Identifier.body[name='undefined']",
].map((selector) => ({ selector, message: SWALLOWED_ERROR_MESSAGE }));

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'packages/server/',
    'packages/mobile/services/api/schema.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // TypeScript checks these faster and more precisely.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{packages/mobile,dev,scripts}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-empty': 'error',
      'no-restricted-syntax': ['error', ...swallowedErrors],
    },
  },
  {
    files: ['packages/mobile/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: './packages/mobile', from: ['./dev', './tests'] }] },
      ],
      'no-restricted-imports': ['error', { patterns: ['@hanewa/dev', '@hanewa/dev/*'] }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development-only behaviour belongs in dev/.' },
      ],
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-syntax': [
        'error',
        ...swallowedErrors,
        { selector: "Property[key.name='signDisplay']", message: HERMES_MESSAGE },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser-only behaviour belongs in an adapter in dev/.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
