const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** The directories of src/, top to bottom. A layer imports only itself and the layers below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['domain'],
  ['types', 'constants'],
  ['contracts'],
];

const TEST_FILES = ['test/**', 'e2e/**', 'server/test/**', '**/*.test.{ts,tsx}'];

function toSourcePaths(directories) {
  return directories.map((directory) => `./src/${directory}`);
}

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(['app.tsx', ...LAYERS.slice(0, index).flat()]),
    message: 'A layer imports only the layers below it. See docs/architecture.md.',
  })),
  {
    target: toSourcePaths(['app.tsx', ...LAYERS.flat()]),
    from: './src/adapters',
    message: 'Only the entry points import adapters. Use useAdapters() or a service.',
  },
  {
    target: './src/adapters',
    from: toSourcePaths(['navigation', 'screens', 'hooks', 'services']),
    message: 'An adapter wraps a device capability and holds no application logic.',
  },
  {
    target: './src/components/ui',
    from: './src/domain',
    message: 'The design system has no domain knowledge.',
  },
  {
    target: './src/components/ui',
    from: './src/components',
    except: ['./ui'],
    message: 'The design system has no domain knowledge.',
  },
  {
    target: ['./src', './index.tsx'],
    from: ['./dev', './test', './e2e', './scripts', './server'],
    message: 'The production app imports no development, test or server code.',
  },
  {
    target: './server/src',
    from: ['./src', './dev', './test', './e2e'],
    message: 'The server imports no app code.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/*.gen.ts',
    '**/{dist,dist-web,.expo,coverage}/',
    '{ios,android,test-results,playwright-report}/',
  ]),
  expoConfig,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // TypeScript checks these, and much faster.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-warning-comments': ['error', { terms: ['todo', 'fixme'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Hermes has no global crypto. Use the UUID adapter.' },
        { name: '__DEV__', message: 'Development features belong in dev/.' },
        ...['Buffer', 'document', 'localStorage', 'window'].map((name) => ({
          name,
          message: `${name} is a Node or browser global.`,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted. Use [...array].sort().' },
        ...[
          ['Array', 'fromAsync'],
          ['Intl', 'DurationFormat'],
          ['Intl', 'ListFormat'],
          ['Intl', 'PluralRules'],
          ['Intl', 'RelativeTimeFormat'],
          ['Intl', 'Segmenter'],
        ].map(([object, property]) => ({ object, property, message: 'Hermes lacks this API.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'The app targets phones. Browser stand-ins belong in dev/.',
        },
        {
          selector: "ImportDeclaration[source.value='date-fns']",
          message: 'Metro would bundle and run all of date-fns. Import date-fns/<function>.',
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Jest's mock factories are hoisted above the imports, so they must use require().
    files: ['test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright fixtures take an object pattern and a callback named use, which is not React's.
    files: ['e2e/**', 'server/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
