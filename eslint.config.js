const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

// Each directory of src/ and the others that it may import.
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', 'context', 'stores', 'styles', 'utils'],
  screens: ['components', 'context', 'stores', 'styles', 'utils'],
  context: ['stores', 'styles', 'utils'],
  components: ['styles', 'utils'],
  stores: ['utils'],
  services: ['widgets', 'components', 'styles', 'utils'],
  widgets: ['styles', 'utils'],
  config: [],
  styles: [],
  utils: [],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  })),
  { target: './App.js', from: ['./src/services', './src/widgets', './src/config'] },
  {
    target: ['./index.js', './App.js', './src', './functions', './console', './scripts'],
    from: ['./dev', './tests', './benchmarks'],
  },
  { target: ['./src', './console', './functions/domain'], from: './functions/src' },
  { target: ['./functions', './console'], from: './src' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/generated/', 'android/', 'ios/']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules/(react-native|@react-native)', 'generated/'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      // The rule's preprocessing step parses all of node_modules, which takes minutes.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['functions/**', 'dev/server/**', 'tests/**', 'benchmarks/**', '**/*.mjs', '**/*.config.js'],
    ignores: ['functions/domain/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['tests/**', 'benchmarks/**/*.bench.js'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
]);
