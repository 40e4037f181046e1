const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers after it. */
const LAYERS = ['./app', './src/components', './src/store', './src/api', './src/data', './src/constants'];

const SHIPPED_FILES = ['index.tsx', 'app/**', 'src/**', 'modules/**'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**', 'dev/testing/**', 'playwright.config.ts'];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_GAPS = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({ object: 'Intl', property })),
].map((gap) => ({ ...gap, message: HERMES_MESSAGE }));

const LARGE_PACKAGE_ROOTS = ['date-fns', 'lucide-react-native', 'victory-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by file path. The package root adds all of it to the bundle.',
}));

const WRAPPED_PRIMITIVES = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Button', 'Switch', 'Modal', 'Alert', 'TouchableOpacity'],
  message: 'Use the component in src/components/ui, form or overlay.',
};

module.exports = defineConfig([
  globalIgnores(['**/build', 'server', 'ios', 'android', '**/.expo', 'src/api/catalog/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      // These rules parse every imported package, and tsc reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
            { target: [...LAYERS, './index.tsx'], from: ['./dev', './tests', './e2e'] },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'Temporal', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'Development behavior belongs in dev/.' },
      ],
      'no-restricted-imports': ['error', { paths: [...LARGE_PACKAGE_ROOTS, WRAPPED_PRIMITIVES] }],
      'no-restricted-properties': ['error', ...HERMES_GAPS],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Read the time from the injected clock.',
        },
      ],
    },
  },
  { files: ['src/api/device/clock.ts'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['src/components/ui/text.tsx', 'src/components/form/text-input.tsx'],
    rules: { 'no-restricted-imports': 'off' },
  },
  {
    files: ['src/data/**', 'src/constants/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: LARGE_PACKAGE_ROOTS,
          patterns: [{ group: ['react', 'react-*', 'expo', 'expo-*'], message: 'This layer is plain TypeScript.' }],
        },
      ],
    },
  },
]);
