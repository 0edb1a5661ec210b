const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@exodus',
  'lodash-es',
  'qr',
  'standard-navigation',
  // linkedom and its dependencies
  'linkedom|boolbase|css-select|css-what|cssomnom|dom-serializer|domelementtype|domhandler|domutils|entities|nth-check',
  // music-metadata and its dependencies
  'music-metadata|@borewit|@tokenizer|content-type|file-type|media-typer|strtok3|token-types|uint8array-extras|win-guid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: '<rootDir>/dev/testing/resolver.js',
  testEnvironment: '<rootDir>/dev/testing/environment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  // With a cold cache, the first render of a screen includes transpiling React Native.
  testTimeout: 180_000,
  maxWorkers: '100%',
};
