const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/!(fakes)/**', 'test/*', 'server/test/**', 'e2e/**', 'bench/**'];

/** A layer may import only from the layers before it. */
const LAYERS = [
  'domain',
  'services',
  'i18n',
  'theme',
  'db',
  'store',
  'commands',
  'sync',
  'runtime',
  'hooks',
  'components',
  'screens',
  'navigation',
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map((laterLayer) => `./src/${laterLayer}`),
  // Screens need the route types.
  except: layer === 'screens' ? ['./routes.ts'] : [],
}));

const HERMES_RESTRICTIONS = [
  {
    selector: 'MemberExpression[property.name=/^(toSorted|groupBy|RelativeTimeFormat|ListFormat)$/]',
    message: 'Hermes does not implement this API.',
  },
  {
    selector: 'MemberExpression[property.name="toISOString"]',
    message: 'Use LocalDate; toISOString shifts the date to UTC.',
  },
  { selector: 'Literal[value="web"], Identifier[name="__DEV__"]', message: 'The entry point chooses implementations.' },
];
const COLOR_RESTRICTION = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/i]',
  message: 'Colour values belong in src/theme.',
};

module.exports = defineConfig([
  globalIgnores(['ios', 'android', 'output', '**/dist', '**/.expo']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked.map(({ rules }) => ({ rules: rules ?? {} }))],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // An async function without await turns a thrown error into a rejection, as the service interfaces require.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test', './server'] }] },
      ],
      'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS, COLOR_RESTRICTION],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS] } },
  {
    files: ['src/{domain,db,store,commands,sync}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }] },
  },
]);
