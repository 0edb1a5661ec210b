const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  // zod uses `export * as`, which the preset does not transform. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  env: {
    test: {
      // As in Metro's bundle, the target is Hermes and a module is evaluated on its first use.
      presets: [
        [
          PRESET,
          { unstable_transformProfile: 'hermes-stable', lazyImportExportTransform: () => true },
        ],
      ],
      // Metro implements `import()` itself; Jest's CommonJS runtime does not.
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  },
};
