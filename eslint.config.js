import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Imports run one way: dev → mobile, server → domain. Nothing shipped imports dev/ or test/. */
function mayNotImport(workspace, others, ...patterns) {
  const names = [...others, 'dev', 'e2e', 'bench'].join('|');
  const message = 'Imports run one way: dev → mobile, server → domain.';
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: `^(@runut/|(\\.\\./)+)(${names})(/|$)`, message },
            { regex: '/test(/|$)', message: 'Shipped code does not import test code.' },
            ...patterns,
          ],
        },
      ],
    },
  };
}

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/test-results/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // zod's own way to end a failed transform is to return z.NEVER.
      '@typescript-eslint/no-unsafe-never': 'off',
      // Services are closures, so their methods need no `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: [...TESTS, '**/*.{js,cjs}', '*.ts', '.ci/*.ts'],
    extends: [typescript.configs.disableTypeChecked],
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'NativeWind drops a style function on a phone. Use active: classes.',
        },
      ],
    },
  },
  mayNotImport('domain', ['server', 'mobile'], {
    regex: '^(node:|react|expo)',
    message: 'The rules have no React, no Node and no I/O.',
  }),
  mayNotImport('server', ['mobile']),
  mayNotImport('mobile', ['server'], { regex: '^node:', message: 'A phone has no Node.' }),
);
