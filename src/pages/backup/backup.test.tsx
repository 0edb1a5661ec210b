import { act, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { TEST_PIN } from '../../../dev/testSecrets';
import {
  findHeading,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import { BACKUP_OPTIONS, createBackupBytes } from '../../../dev/testing/testBackups';
import { createTestDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { saveNoteText } from '../../entities/note';
import { isSetUpSetting } from '../../entities/settings';
import { createVault } from '../../entities/vault';
import { getStorage, writeSetting } from '../../shared/storage';
import { lettersTool } from '../letters';
import { notesTool } from '../notes';

const { passphrase } = BACKUP_OPTIONS;
const TOOLS = [notesTool, lettersTool];

async function createDeviceWithNote(title: string) {
  const device = createTestDevice({ ownsLifetime: false });
  const { database } = (await getStorage(device)).mainStore;
  await writeSetting(database, isSetUpSetting, true);
  await saveNoteText(database, title, { title, body: '' }, device.clock.getTime());
  return device;
}

async function openSettingsRow(name: string | RegExp) {
  await pressControl('tab', 'Settings');
  await pressButton(name);
}

async function submitBackupForm(key = passphrase, confirmation = key) {
  await openSettingsRow(/^Back up/);
  await typeText('Backup key', key);
  await typeText('Repeat the key', confirmation);
  await pressButton('Create backup');
}

async function submitRestoreForm(key = passphrase) {
  await typeText('Backup key', key);
  await pressButton('Restore');
}

/** Home renders before the effects that connect the new navigator have run. */
async function waitForRemount() {
  await findHeading('Holdall');
  await act(() => new Promise(resolve => setTimeout(resolve, 0)));
}

async function readCardCode(): Promise<string> {
  await pressButton('Letters');
  await pressControl('tab', 'My card');
  await screen.findByLabelText('Your card’s code');
  const { value } = screen.UNSAFE_getByType(QRCode).props;
  await pressButton('Back');
  return value;
}

it('acceptance check 8: only the right key restores all data on a new installation', async () => {
  const oldDevice = await renderApp(await createDeviceWithNote('Packing list'), TOOLS);
  const expectedCode = await readCardCode();
  await submitBackupForm();
  await pressButton('Share');
  await findHeading('Backup complete');

  const newDevice = createTestDevice({ ownsLifetime: false });
  newDevice.filePicker.nextFiles = oldDevice.sharing.sharedFiles;
  await launchApp(newDevice, TOOLS);
  await pressButton('Restore backup');
  await submitRestoreForm('incorrect horse');
  expect(await screen.findByText('Key incorrect')).toBeVisible();

  await submitRestoreForm();
  await waitForRemount();
  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  expect(await readCardCode()).toBe(expectedCode);
  await pressButton('Notes');
  expect(await screen.findByText('Packing list')).toBeOnTheScreen();
});

describe('Back up', () => {
  it('shows the error of each invalid key field', async () => {
    await renderApp(createTestDevice(), []);
    await submitBackupForm('123456789', 'different');
    expect(await screen.findByText('Use at least 10 characters')).toBeVisible();
    expect(screen.getByText('The two keys are not the same')).toBeVisible();
  });

  it('does not count a backup that never left the app', async () => {
    const { fileSystem } = await renderApp(createTestDevice(), []);
    await submitBackupForm();
    await findHeading('Your backup is ready');
    await pressButton('Back');
    await pressButton('Discard');
    expect(await screen.findByText('No backup yet')).toBeVisible();
    expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
  });

  it('shows no size, which would hint at layers', async () => {
    await renderApp(createTestDevice(), []);
    await submitBackupForm();
    await findHeading('Your backup is ready');
    expect(screen.queryByText(/\d\s[KMG]?B\b/)).toBeNull();
  });

  it('offers to leave out a card key that the keychain cannot read', async () => {
    const { secureStorage } = await renderApp(createTestDevice(), []);
    jest.spyOn(secureStorage, 'getItem').mockRejectedValue(new Error('Keystore failure'));
    await submitBackupForm();
    await pressButton('Leave out');
    expect(await findHeading('Your backup is ready')).toBeVisible();
  });

  it.each([
    ['Last backup today', [...TEST_PIN]],
    [
      'Last backup today, without Vault, Files and Images',
      ['Back up without the PIN', 'Leave out'],
    ],
  ])('reports "%s" after the PIN prompt', async (expectedStatus, buttonNames) => {
    const device = createTestDevice();
    await createVault(device, await getStorage(device), TEST_PIN);
    await renderApp(device, []);
    await submitBackupForm();
    for (const name of [...buttonNames, 'Save to…', 'Done']) await pressButton(name);
    expect(await screen.findByText(expectedStatus)).toBeVisible();
  });
});

describe('Restore from Settings', () => {
  let device: TestDevice;

  beforeEach(async () => {
    const bytes = await createBackupBytes(await createDeviceWithNote('Archived note'));
    device = await renderApp(await createDeviceWithNote('Current note'), [notesTool]);
    device.filePicker.nextFiles = [{ name: 'Holdall.holdall', bytes }];
    await openSettingsRow('Restore');
    await submitRestoreForm();
    await findHeading('Replace everything?');
  });

  const listGenerations = async () =>
    (await device.fileSystem.listDirectory('/storage/data')).map(entry => entry.name);

  it('changes nothing if the confirmation is cancelled', async () => {
    await pressButton('Cancel');
    await screen.findByRole('button', { name: 'Restore', disabled: false });
    expect(await listGenerations()).toEqual(['1']);
  });

  it('shows only the restored data, without a restart', async () => {
    await pressButton('Replace');
    await waitForRemount();
    await pressButton('Notes');
    expect(await screen.findByText('Archived note')).toBeOnTheScreen();
    expect(screen.queryByText('Current note')).toBeNull();
  });

  it('deletes the replaced data at the next launch', async () => {
    await pressButton('Replace');
    await waitForRemount();
    await renderApp(device, []);
    expect(await listGenerations()).toEqual([expect.not.stringMatching(/^1$/)]);
  });
});

describe('the message for a lack of space', () => {
  async function renderFullDevice() {
    const device = await createDeviceWithNote('Packing list');
    device.filePicker.nextFiles = [{ name: 'a.holdall', bytes: await createBackupBytes(device) }];
    jest.spyOn(device.fileSystem, 'getFreeBytes').mockResolvedValue(0);
    await renderApp(device, TOOLS);
  }

  it('names no amount for a backup', async () => {
    await renderFullDevice();
    await submitBackupForm();
    expect(await screen.findByText(/^Not enough space\D+$/)).toBeVisible();
  });

  it('names no amount for a restore', async () => {
    await renderFullDevice();
    await openSettingsRow('Restore');
    expect(await screen.findByText(/^Not enough space\D+$/)).toBeVisible();
  });
});
