import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**', 'bench/**'];

/** Files in `layer` may not import from the folders or packages named. */
const forbid = (layer, names, extra = {}) => ({
  files: [`${layer}/**/*.{ts,tsx}`],
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(@/|@resident/|(\\.\\./)+)(${names.join('|')})(/|$)`,
            message: 'Imports run one way; see docs/architecture.md.',
          },
        ],
        ...extra,
      },
    ],
  },
});

const app = (layer, names) =>
  forbid(layer, ['backend', ...names], {
    paths: [
      {
        name: '@resident/contract/schemas',
        allowTypeImports: true,
        message: 'This would put zod on the first screen. Use useForm.',
      },
    ],
  });

export default defineConfig([
  globalIgnores(['**/dist/', 'data/', 'test-results/', 'frontend/{android,ios,.expo}/']),
  { files: ['frontend/**'], extends: [expo] },
  { ignores: ['frontend/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    // tsc already checks these, far more quickly.
    files: ['frontend/**'],
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  // Each cold start loads the app's modules anew, which only `require` can do.
  { files: ['frontend/test/phone/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbid('contract', ['backend', 'frontend']),
  forbid('backend', ['frontend']),
  forbid('backend/services', ['frontend', 'api', 'demo', 'commands']),
  forbid('backend/core', ['frontend', 'api', 'demo', 'commands', 'services']),
  app('frontend', []),
  app('frontend/components', ['screens']),
  app('frontend/hooks', ['screens', 'components']),
  app('frontend/api', ['screens', 'components', 'navigation', 'hooks']),
  app('frontend/store', ['screens', 'components', 'navigation', 'hooks', 'api']),
  app('frontend/lib', ['screens', 'components', 'navigation', 'hooks', 'api', 'store']),
  {
    files: ['frontend/{screens,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/#[0-9a-fA-F]{6}\\b|rgba?\\(/]', message: 'Use a colour token.' },
      ],
    },
  },
]);
