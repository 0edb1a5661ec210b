import { screen, waitFor } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';
import { createTaskContext } from '../../dev/standins/taskContext';
import { auditAccessibility } from '../../dev/testing/auditAccessibility';
import { readDataSummary } from '../../dev/testing/dataSummary';
import { enterPin } from '../../dev/testing/lockActions';
import { waitForPendingCount } from '../../dev/testing/reminders';
import {
  launchApp,
  openTool,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../dev/testing/renderApp';
import { addAllSamples } from '../../dev/testing/sampleDevice';
import { BACKUP_OPTIONS, BACKUP_SOURCE, createBackupBytes } from '../../dev/testing/testBackups';
import { createTestDevice, type TestDevice } from '../../dev/testing/testDevice';
import { SAMPLE_TEXT_BY_TOOL } from '../../dev/samples/sampleTextByTool';
import { TEST_LAYER_KEY } from '../../dev/testSecrets';
import { getToolId } from '../entities/reminder';
import { lastBackupSetting } from '../entities/settings';
import { reconcileReminders } from '../features/schedule-reminders/model/reconcileReminders';
import { restoreBackup } from '../pages/backup/model/restoreBackup';
import { listTables } from '../shared/database';
import { getTranslate } from '../shared/i18n';
import { getStorage, MAIN_DATABASE_NAME, writeSetting } from '../shared/storage';
import { TOOLS } from './tools';

// They list files that await deletion, and are empty at rest.
const CLEANUP_TABLE_NAMES = ['obsolete_media', 'uncommitted_media'];
const PIN_TOOL_IDS = ['files', 'images', 'vault'];
// Thumbnails, list layouts and tab transitions finish later, without a loading indicator.
const UPDATE_INTERVAL_MS = 15;
const UPDATE_COUNT = 4;

// Adding the samples takes seconds, so all tests share one device.
const device = createTestDevice();
beforeAll(() => addAllSamples(device));

async function readRowsByTable(source: TestDevice) {
  const { database } = (await getStorage(source)).mainStore;
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of await listTables(database)) {
    rowsByTable[name] = await database.query(`SELECT * FROM ${name}`);
  }
  return rowsByTable;
}

async function readHexByPath(source: TestDevice) {
  const prefix = `${(await getStorage(source)).dataDirectory}/`;
  const hexByPath: Record<string, string> = {};
  for (const [path, bytes] of source.fileSystem.entries) {
    if (!bytes || !path.startsWith(prefix) || path.endsWith(MAIN_DATABASE_NAME)) continue;
    hexByPath[path.slice(prefix.length)] = Buffer.from(bytes).toString('hex');
  }
  return hexByPath;
}

async function auditLoadedScreen() {
  await waitFor(() => {
    if (screen.queryAllByLabelText('Loading').length > 0) throw new Error('The screen is loading');
  });
  await waitFor(async () => {
    for (let index = 0; index < UPDATE_COUNT; index++) await setTimeout(UPDATE_INTERVAL_MS);
  });
  return auditAccessibility(screen.toJSON());
}

function listUnselectedTabNames(): string[] {
  return screen.queryAllByRole('tab', { selected: false }).map(tab => tab.props.accessibilityLabel);
}

describe('a backup of every tool, restored after a reinstall', () => {
  const restoredDevice = createTestDevice({ storeAccount: device.storeAccount });

  beforeAll(async () => {
    const { mainStore } = await getStorage(device);
    await reconcileReminders({ services: device, store: mainStore }, TOOLS);
    await restoredDevice.fileSystem.writeFile(BACKUP_SOURCE.path, await createBackupBytes(device));
    // The Backup screen records this once the file has been saved.
    const { createdAt, includesProtectedData } = BACKUP_OPTIONS;
    await writeSetting(mainStore.database, lastBackupSetting, { createdAt, includesProtectedData });
    await restoreBackup(restoredDevice, BACKUP_SOURCE, createTaskContext());
  });

  it('has rows in every table that holds user data', async () => {
    const tables = Object.entries(await readRowsByTable(restoredDevice));
    const emptyTableNames = tables.filter(([, rows]) => rows.length === 0).map(([name]) => name);
    expect(emptyTableNames).toEqual(CLEANUP_TABLE_NAMES);
  });

  it('gives identical rows', async () => {
    expect(await readRowsByTable(restoredDevice)).toEqual(await readRowsByTable(device));
  });

  it('gives identical files', async () => {
    const expectedFiles = await readHexByPath(device);
    expect(expectedFiles).not.toEqual({});
    expect(await readHexByPath(restoredDevice)).toEqual(expectedFiles);
  });

  it('opens the same records, those of the encrypted stores included', async () => {
    const summary = await readDataSummary(restoredDevice);
    expect(Object.keys(summary).filter(name => summary[name].length === 0)).toEqual([]);
    expect(summary).toEqual(await readDataSummary(device));
  });

  it('schedules the same reminders at launch', async () => {
    const expectedNotifications = device.notifications.pending;
    const toolIds = new Set([...expectedNotifications.keys()].map(getToolId));
    expect(toolIds).toEqual(new Set(['period', 'pomodoro', 'sun', 'time']));
    await launchApp(restoredDevice);
    await waitForPendingCount(restoredDevice, expectedNotifications.size);
    expect(restoredDevice.notifications.pending).toEqual(expectedNotifications);
  });
});

describe('with sample data, the accessibility audit passes on', () => {
  const titledTools = TOOLS.map(tool => ({ title: getTranslate(tool.locales)('title'), tool }));

  it.each(titledTools)('each tab of the first screen of $title', async ({ title, tool }) => {
    await openTool(tool, device);
    if (PIN_TOOL_IDS.includes(tool.id)) await enterPin();
    if (tool.id === 'layers') {
      await typeText('Key', TEST_LAYER_KEY);
      await pressButton('Open');
    }
    await screen.findAllByText(SAMPLE_TEXT_BY_TOOL[title]);
    expect(await auditLoadedScreen()).toEqual([]);
    for (const tabName of listUnselectedTabNames()) {
      await pressControl('tab', tabName);
      expect(await auditLoadedScreen()).toEqual([]);
    }
  });

  it.each([
    ['Home', 'Converter'],
    ['Agenda', /Morning run/],
    ['Settings', 'Language'],
  ])('the %s tab', async (tabName, expectedText) => {
    await renderApp(device);
    await pressControl('tab', tabName);
    await screen.findAllByText(expectedText);
    expect(await auditLoadedScreen()).toEqual([]);
  });
});
