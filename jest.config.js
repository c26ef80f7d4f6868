const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@litertjs',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'plist',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  // Global lookups are slow in Jest's sandbox, and ranking calls Math in a loop.
  sandboxInjectedGlobals: ['Math'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testMatch: ['**/*.test.{js,jsx}'],
  // The first screen test in a worker transforms React Native on a cold cache.
  testTimeout: 120000,
  transform: {
    '\\.jsx$': 'babel-jest',
    '\\.tflite$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};
