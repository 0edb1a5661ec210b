import js from '@eslint/js';
import boundaries from 'eslint-plugin-boundaries';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const SLICED_LAYERS = ['pages', 'widgets', 'features', 'entities'];

/** Lets `layer` import `shared`, and the `index.ts` of each slice in `lowerLayers`. */
function buildLayerPolicy(layer, lowerLayers) {
  return {
    from: { element: { type: layer } },
    allow: [
      { to: { element: { type: 'shared' } } },
      ...lowerLayers.map(type => ({ to: { element: { type, fileInternalPath: 'index.ts' } } })),
    ],
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'screenshots', 'test-results', 'vendor']),
  js.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescript.configs.strict],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['{src,dev,bench,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { boundaries },
    settings: {
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.json'] } },
      'boundaries/elements': [
        { type: 'app', pattern: 'src/app' },
        ...SLICED_LAYERS.map(type => ({ type, pattern: `src/${type}/*` })),
        { type: 'shared', pattern: 'src/shared' },
        { type: 'platform', pattern: 'src/platform' },
      ],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: [
            buildLayerPolicy('app', SLICED_LAYERS),
            ...SLICED_LAYERS.map((layer, layerIndex) =>
              buildLayerPolicy(layer, SLICED_LAYERS.slice(layerIndex + 1)),
            ),
            buildLayerPolicy('platform', []),
          ],
        },
      ],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'lodash-es', message: 'Import by subpath: Metro does not tree-shake.' },
            { name: 'date-fns', message: 'Import by subpath: Metro does not tree-shake.' },
            { name: 'react', importNames: ['Suspense'], message: 'Use LoadingBoundary.' },
          ],
          patterns: [
            { regex: '/(dev|bench|e2e)/', message: 'The release must build without dev tooling.' },
            {
              group: ['react-native-iap'],
              importNamePattern: '^(kitApi|verifyPurchase)',
              message: 'These functions contact a third-party server.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, 'dev/testing/setup.js'],
    extends: [jest.configs['flat/recommended']],
  },
);
