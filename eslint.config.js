const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['test/**/*.{ts,tsx}', 'e2e/**/*.ts'];

/** A module imports from its own layer and from the layers after it. */
const LAYERS = [
  ['dev', 'test', 'e2e'],
  ['index.tsx', 'AppRoot.tsx'],
  ['app'],
  ['features'],
  ['components', 'contexts', 'hooks', 'styles'],
  ['services'],
  ['database'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way; see LAYERS in eslint.config.js.',
}));

const featureZones = readdirSync(path.join(__dirname, 'features')).map((featureName) => ({
  target: `features/${featureName}`,
  from: 'features',
  except: [featureName],
  message: 'A feature does not import another feature. Move the shared module to components/ or hooks/.',
}));

const IMPURE_DOMAIN_MESSAGE = 'domain/ is pure: take the time and ids as arguments.';

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'playwright-report', 'test-results'] },
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: { 'import/resolver': { typescript: { project: path.join(__dirname, 'tsconfig.json') } } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: TYPESCRIPT_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.recommended],
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|node:)', message: 'domain/ imports no platform module.' }] },
      ],
      'no-restricted-globals': ['error', 'crypto', 'performance', 'setInterval', 'setTimeout'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: IMPURE_DOMAIN_MESSAGE },
        { object: 'Math', property: 'random', message: IMPURE_DOMAIN_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: IMPURE_DOMAIN_MESSAGE },
      ],
    },
  },
]);
