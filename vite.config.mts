import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship their own browser builds under `.web.js`. The app has no such files.
const EXTENSIONS = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const ANIMATION_IMPORT = /from 'react-native-(reanimated|gesture-handler)'/;
// The other libraries list their worklets' dependencies themselves.
const UNTRANSFORMED_LIBRARY =
  /node_modules\/(?!react-native-sortables|@gorhom\/.*\/BottomSheetBackdrop)/;

/** Reanimated reads each worklet's dependencies from what its Babel plugin adds. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: { exclude: UNTRANSFORMED_LIBRARY }, code: ANIMATION_IMPORT },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: 'dev/preview',
  plugins: [createWorkletsPlugin(), react()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    entries: ['*.html', '**/*[wW]orker.ts'],
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
    },
  },
  worker: { format: 'es' },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['dev/preview/index.html', 'dev/preview/app.html'],
      moduleTypes: { '.js': 'jsx' },
    },
  },
}));
