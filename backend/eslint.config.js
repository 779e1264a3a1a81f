import js from '@eslint/js';
import {defineConfig} from 'eslint/config';
import typescript from 'typescript-eslint';

const restrictImports = (regex, message) => ({
  'no-restricted-imports': ['error', {patterns: [{regex, message}]}],
});

export default defineConfig(
  {ignores: ['.cache', 'dist', '**/*.generated.ts']},
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['{src,migrations,dev,test,bench}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: {parserOptions: {projectService: true, tsconfigRootDir: import.meta.dirname}},
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: restrictImports('(^|/)(dev|test|bench)/', 'src/ must not import dev/, test/ or bench/.'),
  },
  {
    files: ['src/domain/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: restrictImports(
      '^(?!\\./)',
      'The domain imports only itself, because the app bundles it.',
    ),
  },
  {
    files: ['src/domain/*/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: restrictImports(
      '^(?!\\.)|^\\.\\./\\.\\./',
      'The domain imports only itself, because the app bundles it.',
    ),
  },
);
