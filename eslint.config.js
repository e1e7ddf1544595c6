const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

// Each layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'lib'];
const PRODUCTION_DIRECTORIES = [...LAYERS, 'theme', 'constants'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks', 'scripts'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/support/**'];

const PROPERTIES_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

function restrictImports(files, forbiddenDirectories) {
  const patterns = [
    { regex: `^@/(${forbiddenDirectories.join('|')})/`, message: 'See docs/architecture.md.' },
    { regex: '^\\.\\./', message: 'Use the @/ alias.' },
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['server/', 'output/', 'dev/dist/', '**/.expo/', 'lib/api/schema.d.ts']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // TypeScript checks these, and the rules parse every imported package to do it.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: PRODUCTION_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: { 'no-restricted-properties': ['error', ...PROPERTIES_MISSING_FROM_HERMES] },
  },
  restrictImports(['index.ts', 'theme/**', 'constants/**'], TOOLING_DIRECTORIES),
  LAYERS.map((layer, index) =>
    restrictImports([`${layer}/**`], [...TOOLING_DIRECTORIES, ...LAYERS.slice(0, index)]),
  ),
]);
