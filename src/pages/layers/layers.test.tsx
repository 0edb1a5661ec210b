import { screen } from '@testing-library/react-native';
import { suspendApp } from '../../../dev/testing/lockActions';
import {
  findHeading,
  openTool,
  pressButton,
  pressControl,
  typeText,
} from '../../../dev/testing/renderApp';
import { fillDisk } from '../../../dev/testing/testStore';
import { TEST_LAYER_KEY } from '../../../dev/testSecrets';
import { layersTool } from '.';

let device;

beforeEach(async () => {
  device = await openTool(layersTool);
});

async function submitKey(buttonName, key = TEST_LAYER_KEY) {
  await typeText('Key', key);
  await pressButton(buttonName);
}

it('refuses a key of seven characters', async () => {
  await submitKey('Open', TEST_LAYER_KEY.slice(0, 7));
  expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
});

it('does not start the first note after a different second key', async () => {
  await submitKey('Open');
  await pressButton('Add');
  await submitKey('Continue', `${TEST_LAYER_KEY}x`);
  await screen.findByText(/^That is not the key/);
  expect(screen.queryByLabelText('Note text')).toBeNull();
});

it('keeps the last keystrokes when it locks with the editor open', async () => {
  await submitKey('Open');
  await pressButton('Add');
  await submitKey('Continue');
  await typeText('Title', 'Gift');
  await typeText('Title', 'Gift ideas');
  await suspendApp(device, 60_000);
  await screen.findByText('Guarded Layers');
  expect(screen.queryByLabelText('Title', { includeHiddenElements: true })).toBeNull();
  await submitKey('Open');
  expect(await screen.findByText('Gift ideas')).toBeVisible();
});

async function importFirstFile() {
  device.filePicker.nextFiles = [{ name: 'will.txt', bytes: Uint8Array.of(1) }];
  await submitKey('Open');
  await pressControl('tab', 'Files');
  await pressButton('Add');
  await submitKey('Continue');
  await screen.findByText('Saved to Layers');
}

it('opens the first file from its toast without asking for the key again', async () => {
  await importFirstFile();
  await pressButton('Saved to Layers, Open');
  expect(await findHeading('will.txt')).toBeVisible();
});

it('shows no trace of the layer after the user leaves the tool', async () => {
  await importFirstFile();
  await pressButton('Back');
  await findHeading('Holdall');
  expect(screen.queryByText('Saved to Layers')).toBeNull();
  await pressButton('Layers');
  expect(await screen.findByText('Guarded Layers')).toBeVisible();
});

describe('with a note that a full disk has refused', () => {
  beforeEach(async () => {
    await submitKey('Open');
    await pressButton('Add');
    await submitKey('Continue');
    fillDisk(device);
    await typeText('Title', 'Gift ideas');
    await screen.findByText('Not saved');
  });

  it('shows the note as unsaved after a lock', async () => {
    await suspendApp(device, 60_000);
    await submitKey('Open');
    await screen.findByText('Gift ideas');
    expect(screen.getByText(/^Not saved yet/)).toBeVisible();
  });

  it('drops the note if the user discards it', async () => {
    await pressButton('Back');
    await pressButton('Discard');
    await suspendApp(device, 60_000);
    await submitKey('Open');
    await screen.findByRole('button', { name: 'Add' });
    expect(screen.queryByText('Gift ideas')).toBeNull();
  });
});
