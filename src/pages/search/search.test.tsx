import { screen } from '@testing-library/react-native';
import { enterPin, suspendApp } from '../../../dev/testing/lockActions';
import { findHeading, pressButton, renderApp, typeText } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { importTextFile, setTestPin, unlockTestVault } from '../../../dev/testing/testVault';
import { saveNoteText } from '../../entities/note';
import { getStorage } from '../../shared/storage';
import { filesTool } from '../files';
import { notesTool } from '../notes';
import { vaultTool } from '../vault';

const TOOLS = [notesTool, filesTool, vaultTool];

async function createDeviceWithRecords(options) {
  const device = createTestDevice(options);
  const { mainStore } = await getStorage(device);
  await saveNoteText(mainStore.database, 'note', { title: 'Boiler service', bodyHtml: '' }, 0);
  await importTextFile(device, mainStore, 'Boiler manual');
  return device;
}

async function searchForBoiler() {
  await pressButton('Search');
  await typeText('Search Holdall', 'boil');
  await screen.findByLabelText(/^Boiler service/);
}

async function searchWithVaultOpen() {
  const device = await createDeviceWithRecords();
  await setTestPin(device);
  await importTextFile(device, await unlockTestVault(device), 'Boiler secret');
  await renderApp(device, TOOLS);
  await pressButton('Vault');
  await enterPin();
  await screen.findByText('Boiler secret.txt');
  await pressButton('Back');
  await searchForBoiler();
  return device;
}

it('opens a record that it finds', async () => {
  await renderApp(await createDeviceWithRecords(), TOOLS);
  await searchForBoiler();
  await pressButton(/^Boiler manual/);
  expect(await findHeading('Boiler manual.txt')).toBeVisible();
});

it('finds a tool by its name', async () => {
  await renderApp(createTestDevice(), TOOLS);
  await pressButton('Search');
  await typeText('Search Holdall', 'not');
  await pressButton('Notes');
  expect(await screen.findByText('Write down your first thought.')).toBeVisible();
});

it('leaves out the records of a tool that needs Lifetime', async () => {
  await renderApp(await createDeviceWithRecords({ ownsLifetime: false }), TOOLS);
  await searchForBoiler();
  expect(screen.queryByLabelText(/^Boiler manual/)).toBeNull();
});

it('leaves out the Vault even while it is open', async () => {
  await searchWithVaultOpen();
  expect(screen.queryByLabelText(/^Boiler secret/)).toBeNull();
});

it('hides the results from Files when the PIN locks again', async () => {
  const device = await searchWithVaultOpen();
  await screen.findByLabelText(/^Boiler manual/);
  await suspendApp(device, 61_000);
  expect(screen.queryByLabelText(/^Boiler manual/)).toBeNull();
});
