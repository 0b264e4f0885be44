import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** The app's folders, top first. A folder may import only those below it. */
const layers = [
  'navigation',
  'features',
  'routes.ts',
  'components',
  'data',
  'state',
  'outbox',
  'db',
  'api',
  'platform',
  'theme',
  'i18n',
].map(name => `mobile/src/${name}`);

const sharedFeatures = ['lines', 'scanning'];
const features = [
  'account',
  'catalogue',
  'dc',
  'driving',
  'home',
  'ordering',
  'receiving',
  'returns',
  'sync',
  'transfers',
  'write-offs',
  ...sharedFeatures,
];

const zones = [
  ...layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1),
    message: 'Imports point down the layers: see docs/architecture.md.',
  })),
  { target: 'mobile/src/components', from: 'mobile/src/routes.ts' },
  ...features.map(name => ({
    target: `mobile/src/features/${name}`,
    from: 'mobile/src/features',
    except: [...new Set([name, ...sharedFeatures])],
    message: 'Features meet through data/ and by navigating to a route.',
  })),
  { target: 'domain', from: ['mobile', 'packages'] },
  { target: 'mobile/src', from: 'packages' },
  { target: 'packages', from: 'mobile' },
  { target: 'packages/server', from: 'packages/cli' },
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'data',
    'demo-data',
    'test-results',
    'mobile/android',
    'mobile/ios',
    '**/storybook.requires.*',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^react$', '^react-native$', '^@?\\w'],
            ['^@outlet-link/'],
            ['^@/'],
            ['^\\.'],
          ],
        },
      ],
      'simple-import-sort/exports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{domain,mobile,packages/*}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'mobile/tsconfig.json' }),
      ],
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones },
      ],
    },
  },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    languageOptions: { globals: globals.jest },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=' ']",
          message: 'A phone draws text only inside Text, even a space.',
        },
      ],
      // Metro finds assets, and Jest its mocks, through require().
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
