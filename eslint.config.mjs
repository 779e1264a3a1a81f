import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import typescript from 'typescript-eslint';

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/',
  '@react-native-async-storage/',
  '@react-native-camera-roll/',
  '@react-native-clipboard/',
  '@react-native-community/',
  '@react-native-firebase/',
  '@sayem314/',
  'react-native-(compressor|get-random-values|haptic-feedback|image-picker|keychain|localize|nitro|share|video|view-shot|vision-camera)',
];

const TOOLING = {regex: '(^|/)(dev|test)/', message: 'src/ must not import dev/ or test/.'};
const SERVER = {regex: '(^|/)backend/', message: 'The app imports only @domain from the server.'};
const NATIVE = {
  regex: `^(${NATIVE_ONLY_PACKAGES.join('|')})|(^|/)native(/|$)(?<!@react-navigation/native)`,
  message: 'Native code is reached through AppServices.',
};
const SCENES = {regex: '^scenes/', message: 'Only navigation and other scenes import a scene.'};

const DATE_FNS_INDEX = {
  name: 'date-fns',
  message: 'Metro would bundle every function. Import from date-fns/<function>.',
};

const STRING_OUTSIDE_TEXT = {
  selector:
    ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXExpressionContainer > Literal',
  message:
    'React Native rejects a string outside <Text>, even a space. The preview and Jest accept it.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', {paths: [DATE_FNS_INDEX], patterns}],
});
const TESTS = ['**/*.test.{ts,tsx}'];

export default defineConfig(
  {ignores: ['backend', 'android', 'ios', '.cache', 'dist', '**/*.generated.ts']},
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
    files: ['**/*.config.js', '.prettierrc.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: {__dirname: 'readonly', process: 'readonly'},
    },
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  {files: ['test/e2e/**'], rules: {'no-empty-pattern': 'off'}},
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-syntax': ['error', STRING_OUTSIDE_TEXT],
    },
  },
  {files: ['src/**'], ignores: TESTS, rules: restrictImports(TOOLING, SERVER, NATIVE, SCENES)},
  {
    files: ['src/{scenes,navigation}/**'],
    ignores: TESTS,
    rules: restrictImports(TOOLING, SERVER, NATIVE),
  },
  {
    files: ['src/services/native/**'],
    ignores: TESTS,
    rules: restrictImports(TOOLING, SERVER, SCENES),
  },
);
