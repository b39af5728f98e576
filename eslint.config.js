import javascript from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const UNTYPED_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**', '*.config.ts', '**/*.{js,cjs}'];
const TEXT_PROPS = [
  'label',
  'title',
  'subtitle',
  'message',
  'placeholder',
  'accessibilityLabel',
  'aria-label',
];

export default defineConfig(
  globalIgnores(['**/.cache', '**/.expo', '.data', 'apps/mobile/{ios,android}']),
  javascript.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'apps/mobile/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['apps/mobile/**', 'dev/{device,preview}/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/**/*.tsx'],
    ignores: UNTYPED_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/^(${TEXT_PROPS.join('|')})$/] > Literal`,
          message: 'Text that users see must come from t().',
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import each icon from lucide-react-native/icons/<name>.',
            },
          ],
        },
      ],
    },
  },
  {
    files: UNTYPED_FILES,
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Playwright reads a fixture's dependencies from its first parameter, which must be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
);
