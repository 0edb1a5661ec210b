import { waitFor } from '@testing-library/react-native';
import { buildSync } from 'esbuild';
import { relative, sep } from 'node:path';
import { findHeading, pressButton, renderApp } from '../../dev/testing/renderApp';
import { createTestDevice } from '../../dev/testing/testDevice';
import { dependencies } from '../../package.json';
import { TOOLS } from './tools';

const LARGE_PACKAGES = [
  '@shopify/react-native-skia',
  '@cantoo/pdf-lib',
  'music-metadata',
  'linkedom',
];
const TOOL_DIRECTORIES = [
  ...TOOLS.map(tool => `src/pages/${tool.id}/`),
  'src/widgets/',
  'src/features/',
];
// Their size does not depend on how long the app has been used.
const BOUNDED_TABLES = [
  'alarms',
  'obsolete_media',
  'scheduled_alarms',
  'settings',
  'timers',
  'uncommitted_media',
  'vault',
];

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

/** Returns a set that receives each table that a query on `device` reads in full. */
function trackScannedTables(device) {
  const tableNames = new Set();
  const { openFile } = device.sqlite;
  device.sqlite.openFile = async path => {
    const connection = await openFile(path);
    async function execute(sql, parameters) {
      const plan = sql.startsWith('SELECT')
        ? await connection.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters)
        : [];
      for (const { detail } of plan)
        if (detail.startsWith('SCAN')) tableNames.add(detail.split(' ')[1]);
      return connection.execute(sql, parameters);
    }
    return { ...connection, execute };
  };
  return tableNames;
}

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

it('scans no growing table at launch', async () => {
  const device = createTestDevice();
  const scannedTables = trackScannedTables(device);
  await renderApp(device);
  // Reconciling the reminders is the last work of a launch, and ends with this table.
  await waitFor(() => expect(scannedTables).toContain('scheduled_alarms'));
  expect(BOUNDED_TABLES).toEqual(expect.arrayContaining([...scannedTables]));
});

it('imports the screens of tools only lazily from the release entry point', () => {
  const paths = listStaticImports('index.js');
  expect(paths).toContain('src/pages/home/ui/HomeScreen.tsx');
  expect(paths.filter(isToolScreen)).toEqual([]);
});

it('imports the large packages only lazily from the release entry point', () => {
  const paths = listStaticImports('index.js');
  expect(paths).toContain('@op-engineering/op-sqlite');
  expect(paths.filter(isInLargePackage)).toEqual([]);
});
