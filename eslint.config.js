const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');
const {readdirSync} = require('node:fs');

const TEST_FILES = ['**/*.test.{js,jsx}'];

const DEVICE_LIBRARIES = [
  '@bam.tech/*',
  '@dr.pogodin/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'react-native-fast-tflite',
  'react-native-image-picker',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
];

const UI_AND_STATE_LIBRARIES = [
  'react',
  'react-*',
  '@react-*/*',
  '@reduxjs/*',
  'uuid',
];

// Each layer of src/ and the layers that it may import.
const LAYER_DEPENDENCIES = {
  data: [],
  domain: ['data'],
  services: ['data', 'domain'],
  store: ['data', 'domain'],
  theme: ['data'],
  components: ['data', 'domain', 'hooks', 'store', 'theme'],
  hooks: ['data', 'domain', 'store', 'theme'],
  screens: ['components', 'data', 'domain', 'hooks', 'store', 'theme'],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(
  ([layer, dependencies]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...dependencies],
  }),
);

const screenZones = readdirSync(`${__dirname}/src/screens`).map(screenName => ({
  target: `src/screens/${screenName}`,
  from: 'src/screens',
  except: [screenName],
}));

const APIS_MISSING_IN_HERMES = [
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'Locale'},
  {object: 'Object', property: 'groupBy'},
  {property: 'formatToParts'},
  {property: 'toSorted'},
].map(api => ({...api, message: 'Hermes does not implement it.'}));

module.exports = [
  {ignores: ['build/', 'ios/', 'android/', 'vendor/', 'test-results/']},
  ...reactNativeConfig,
  {
    languageOptions: {globals: {performance: 'readonly'}},
    plugins: {import: importPlugin},
    settings: {
      'import/resolver': {node: {extensions: ['.js', '.jsx']}},
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules', '\\.json$'],
    },
    rules: {
      'import/default': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {zones: [{target: '.', from: 'dev'}, ...layerZones, ...screenZones]},
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'document',
        'window',
        'structuredClone',
      ],
      'no-restricted-imports': ['error', {patterns: DEVICE_LIBRARIES}],
      'no-restricted-properties': [
        'error',
        ...APIS_MISSING_IN_HERMES,
        {property: 'localeCompare', message: 'Its order varies with the OS.'},
      ],
    },
  },
  {files: ['src/services/**'], rules: {'no-restricted-imports': 'off'}},
  {
    files: ['src/domain/**', 'src/data/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [...DEVICE_LIBRARIES, ...UI_AND_STATE_LIBRARIES]},
      ],
    },
  },
  {
    files: [...TEST_FILES, 'dev/testing/**/*.{js,jsx}'],
    languageOptions: {globals: {...globals.jest, ...globals.node}},
  },
  {
    files: ['*.js', '{scripts,catalog,e2e}/**/*.js', '**/*.mjs'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['dev/web/**/*.{js,jsx}', 'e2e/**/*.js'],
    languageOptions: {globals: globals.browser},
  },
];
