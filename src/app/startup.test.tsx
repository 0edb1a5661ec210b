import { buildSync } from 'esbuild';
import { relative, sep } from 'node:path';
import { findHeading, pressButton, renderApp } from '../../dev/testing/renderApp';
import { dependencies } from '../../package.json';
import { TOOLS } from './tools';

const LARGE_PACKAGES = [
  '@shopify/react-native-skia',
  '@cantoo/pdf-lib',
  'music-metadata',
  'linkedom',
];
const TOOL_DIRECTORIES = [...TOOLS.map(tool => `src/pages/${tool.id}/`), 'src/widgets/'];

function isToolScreen(path: string) {
  return path.endsWith('Screen.tsx') && TOOL_DIRECTORIES.some(prefix => path.startsWith(prefix));
}

function isInLargePackage(path: string) {
  return LARGE_PACKAGES.some(name => path.includes(name));
}

function listEvaluatedModules() {
  return Object.keys(require.cache).map(path => relative('.', path).replaceAll(sep, '/'));
}

/** Returns the files and package specifiers that `entryPath` reaches without `import()`. */
function listStaticImports(entryPath: string) {
  const { metafile } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    packages: 'external',
    metafile: true,
    write: false,
  });
  const paths = new Set([entryPath]);
  for (const path of paths) {
    const imports = metafile.inputs[path]?.imports ?? [];
    for (const entry of imports) if (entry.kind !== 'dynamic-import') paths.add(entry.path);
  }
  return [...paths];
}

// Jest evaluates every static import. Metro defers most of them further, until their first use.
describe('reaching Home', () => {
  let modulesAtHome: string[];
  beforeAll(async () => {
    await renderApp();
    modulesAtHome = listEvaluatedModules();
  });

  it('defers the screen of a tool until the tool is opened', async () => {
    await pressButton('Pomodoro');
    await findHeading('Pomodoro');
    expect(listEvaluatedModules().filter(isToolScreen)).toEqual([
      'src/pages/pomodoro/ui/PomodoroScreen.tsx',
    ]);
  });

  it('evaluates no screen of any tool', () => {
    expect(modulesAtHome.filter(isToolScreen)).toEqual([]);
  });

  it('evaluates none of the large packages', () => {
    expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(LARGE_PACKAGES));
    expect(modulesAtHome.filter(isInLargePackage)).toEqual([]);
  });
});

it('imports the large packages only lazily from the release entry point', () => {
  const paths = listStaticImports('index.js');
  expect(paths).toContain('@op-engineering/op-sqlite');
  expect(paths.filter(isInLargePackage)).toEqual([]);
});
