import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

// ESLint allows one instance of a plugin, and Expo's configuration has already loaded this one.
const imports = expo.find(({ plugins }) => plugins?.import).plugins.import;

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const SERVER_CODE = { regex: '^@lending/server|/server/', message: 'Only the server imports its code.' };
const APP_CODE = { regex: '^@lending/mobile|/mobile/|^@/', message: 'Only the app imports its code.' };
const COLOUR = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\(|white$|black$)/i';

/** The server's features, from the bottom up. */
const LAYERS = ['base', 'people', 'books', 'operations', 'views'].map(
  (name) => `server/src/features/${name}`,
);

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const forbidSyntax = (message, ...selectors) => ({
  'no-restricted-syntax': ['error', ...selectors.map((selector) => ({ selector, message }))],
});

export default defineConfig(
  globalIgnores(['**/dist*/', '**/.expo/', 'test-results/', 'mobile/android/', 'mobile/ios/']),
  { files: ['**/*.{js,ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    rules: {
      // The compiler checks these, and here they would parse every library.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      ...forbidImports(SERVER_CODE),
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { import: imports },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['core/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      ...forbidImports(SERVER_CODE, APP_CODE, {
        regex: '^(node:|react|expo)',
        message: 'Core runs on the phone and the server alike.',
      }),
      ...forbidSyntax(
        'Core has no clock. Take the time as an argument.',
        'NewExpression[callee.name="Date"][arguments.length=0]',
        'MemberExpression[object.name="Date"][property.name="now"]',
        'CallExpression[callee.name="moment"][arguments.length=0]',
        'CallExpression[callee.object.name="moment"][callee.property.name="utc"][arguments.length=0]',
      ),
    },
  },
  { files: ['server/**/*.ts'], rules: forbidImports(APP_CODE) },
  {
    files: ['server/src/**/*.ts'],
    ignores: [...TESTS, 'server/src/{demo,standin}/**', 'server/src/cli/run-demo.ts'],
    rules: forbidImports(APP_CODE, {
      regex: '/(demo|standin)/|/standin$',
      message: 'A live server works without the demo.',
    }),
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    // A write that nobody awaits escapes its transaction.
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['server/src/features/**/*.ts'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: LAYERS.slice(0, -1).map((target, index) => ({
            target,
            from: LAYERS.slice(index + 1),
            message: 'A layer imports only those below it.',
          })),
        },
      ],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: [...TESTS, 'server/src/cli/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only cli/ reads the environment.' },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'mobile/theme/**', 'mobile/app.config.ts'],
    rules: forbidSyntax('Colours belong in theme/.', `Literal[value=${COLOUR}]`),
  },
  {
    files: ['mobile/**/*.js', 'mobile/**/*.test.{ts,tsx}', 'mobile/testing/**'],
    // Jest's mock factories and the tools' configuration files are CommonJS.
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-undef': 'off' },
  },
);
