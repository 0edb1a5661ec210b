import { build, type Plugin } from 'esbuild';
import { parse, resolve } from 'node:path';

// These load native code or WebAssembly from their own directories.
const EXTERNAL_PACKAGES = [
  '@sqlite.org/sqlite-wasm',
  'canvaskit-wasm',
  'libsodium-wrappers',
  'sharp',
];

const OMIT_COMPONENTS: Plugin = {
  name: 'omit-components',
  setup: ({ onLoad }) => onLoad({ filter: /\.tsx$/ }, () => ({ contents: 'module.exports = {};' })),
};

/**
 * Bundles `entryPath` for Node and returns the bundle's path. A slice's `index.ts` also exports
 * components, which Node cannot load, so they are omitted: the entry must render nothing.
 */
export async function bundleModelCode(entryPath: string): Promise<string> {
  const outputPath = resolve('build/node', `${parse(entryPath).name}.js`);
  await build({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    alias: { 'react-native': 'react-native-web' },
    external: EXTERNAL_PACKAGES,
    plugins: [OMIT_COMPONENTS],
    logLevel: 'error',
  });
  return outputPath;
}
