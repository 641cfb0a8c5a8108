import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const PRODUCT_FILES = ['apps/**', 'backend/**', 'packages/**'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];
const TOOLING_IMPORTS = {
  regex: '(^|/)(dev|test|bench|scripts)/',
  message: 'Product code imports no tooling.',
};

function forbidImports(files, regex, message) {
  const patterns = [TOOLING_IMPORTS, { regex, message }];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/out', '**/.next', '**/.expo', '.dev', '**/next-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,cts}'],
    extends: [typescriptConfigs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc checks these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  forbidImports(
    ['packages/core/**'],
    '^(@goreto/|firebase|react|node:)',
    'Core depends on no platform.',
  ),
  forbidImports(['packages/client/**'], '^@goreto/(?!core)', 'The client depends only on core.'),
  forbidImports(['backend/**'], '^@goreto/(?!core)', 'The backend depends only on core.'),
  forbidImports(
    ['apps/**'],
    '^(@goreto/(?!core|client)|@?firebase)',
    'Reach the backend through @goreto/client.',
  ),
  forbidImports(
    ['apps/**/connectFirebase.ts', 'apps/**/*.d.ts'],
    '^@goreto/backend',
    'Apps do not import the backend.',
  ),
  {
    files: ['**/*.d.ts'],
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['dev/app/index.ts', 'apps/mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
