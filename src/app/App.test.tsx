import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, renderApp } from '../../dev/testing/renderApp';
import { createTestDevice } from '../../dev/testing/testDevice';

const DATABASE_PATH = '/storage/data/1/main.db';
const DAMAGED_BYTES = new Uint8Array(4096).fill(7);

async function launchWithDamagedDatabase() {
  const device = await renderApp();
  await device.fileSystem.writeFile(DATABASE_PATH, DAMAGED_BYTES);
  await launchApp(device);
  return device;
}

describe('first launch', () => {
  it('is not shown again after "Start fresh"', async () => {
    const device = createTestDevice();
    await launchApp(device);
    await pressButton('Start fresh');
    await screen.findByRole('tab', { name: 'Home' });
    await launchApp(device);
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('deletes keychain items that an earlier installation left', async () => {
    const device = createTestDevice();
    await device.secureStorage.setItem('leftover', 'value');
    await launchApp(device);
    await pressButton('Start fresh');
    await screen.findByRole('tab', { name: 'Home' });
    expect(await device.secureStorage.getItem('leftover')).toBeNull();
  });
});

describe('a database that cannot be opened', () => {
  it('gives an error screen', async () => {
    await launchWithDamagedDatabase();
    expect(await screen.findByText(/could not open your data/)).toBeVisible();
  });

  it('is left untouched', async () => {
    const device = await launchWithDamagedDatabase();
    await screen.findByText(/could not open your data/);
    expect(await device.fileSystem.readFile(DATABASE_PATH)).toEqual(DAMAGED_BYTES);
  });
});

it('returns to Home from a screen that crashed', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const device = createTestDevice();
  device.CameraView = () => {
    throw new Error('CameraView failed to render');
  };
  await renderApp(device);
  await pressButton(/^Scanner/);
  await pressButton('Try again');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  consoleError.mockRestore();
});
