import { waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import { fillDisk } from '../../../../dev/testing/testStore';
import {
  findPathsContaining,
  importTextFile,
  listFileNames,
} from '../../../../dev/testing/testVault';
import { TEST_LAYER_KEY } from '../../../../dev/testSecrets';
import { listNotes, saveNoteText } from '../../../entities/note';
import { ALL_ROWS } from '../../../shared/database';
import { getStorage } from '../../../shared/storage';
import { hasBufferedRows } from './layerRepository';
import { openLayer } from './layerStore';

const MARKER = 'zebracorn';

let device;

async function openAfterRestart(passphrase) {
  return openLayer(device, await getStorage({ ...device }), passphrase);
}

beforeEach(async () => {
  device = createTestDevice();
  const layer = await openAfterRestart(TEST_LAYER_KEY);
  await importTextFile(device, layer, MARKER);
  await saveNoteText(layer.database, 'note', { title: MARKER, bodyHtml: `<p>${MARKER}</p>` }, 0);
});

it('opens its files with the same key', async () => {
  expect(await listFileNames(await openAfterRestart(TEST_LAYER_KEY))).toEqual([MARKER]);
});

it('rebuilds the search index of its notes', async () => {
  const { database } = await openAfterRestart(TEST_LAYER_KEY);
  expect(await listNotes(database, 'zebra', ALL_ROWS)).toMatchObject([{ title: MARKER }]);
});

it.each([MARKER, TEST_LAYER_KEY])('stores no readable "%s"', marker => {
  expect(findPathsContaining(device, marker)).toEqual([]);
});

it.each([TEST_LAYER_KEY.toUpperCase(), `${TEST_LAYER_KEY} `])(
  'opens a separate, usable layer for "%s"',
  async passphrase => {
    await importTextFile(device, await openAfterRestart(passphrase), 'other');
    expect(await listFileNames(await openAfterRestart(passphrase))).toEqual(['other']);
    expect(await listFileNames(await openAfterRestart(TEST_LAYER_KEY))).toEqual([MARKER]);
  },
);

it('treats composed and decomposed accents as one key', async () => {
  const { id } = await openAfterRestart(`${TEST_LAYER_KEY}\u00e9`);
  expect((await openAfterRestart(`${TEST_LAYER_KEY}e\u0301`)).id).toBe(id);
});

it('writes nothing for a layer that is only viewed', async () => {
  const storage = await getStorage({ ...device });
  device.fileSystem.onBeforeChange = jest.fn();
  const layer = await openLayer(device, storage, `${TEST_LAYER_KEY}!`);
  await listFileNames(layer);
  await layer.release();
  expect(device.fileSystem.onBeforeChange).not.toHaveBeenCalled();
});

it.each([TEST_LAYER_KEY, `${TEST_LAYER_KEY}!`])('stretches "%s" exactly once', async passphrase => {
  const computeArgon2id = jest.spyOn(device.crypto, 'computeArgon2id');
  await openAfterRestart(passphrase);
  expect(computeArgon2id).toHaveBeenCalledTimes(1);
});

it('derives another id from the same key on another installation', async () => {
  const { id } = await openAfterRestart(TEST_LAYER_KEY);
  device = createTestDevice();
  expect((await openAfterRestart(TEST_LAYER_KEY)).id).not.toBe(id);
});

describe('after a write-behind change on a full disk', () => {
  let storage;

  const freeDisk = () => delete device.fileSystem.onBeforeChange;
  const reopenLayer = (passphrase = TEST_LAYER_KEY) => openLayer(device, storage, passphrase);
  const saveTitle = (database, title) => saveNoteText(database, 'note', { title, bodyHtml: '' }, 1);
  const readTitle = async ({ database }) => (await listNotes(database, '', ALL_ROWS))[0].title;
  const readStoredTitle = async () => readTitle(await openAfterRestart(TEST_LAYER_KEY));

  beforeEach(async () => {
    storage = await getStorage(device);
    const layer = await reopenLayer();
    fillDisk(device);
    await saveTitle(layer.writeBehindDatabase, 'buffered');
    await layer.release();
  });

  it('opens with the change while the disk is still full', async () => {
    expect(await readTitle(await reopenLayer())).toBe('buffered');
  });

  it('stores the change at the next unlock', async () => {
    freeDisk();
    await reopenLayer();
    expect(await readStoredTitle()).toBe('buffered');
  });

  it('stores the change without the key when the user returns to the app', async () => {
    freeDisk();
    device.appLifecycle.emitState('active');
    await waitFor(async () => expect(await readStoredTitle()).toBe('buffered'));
  });

  it('does not overwrite a later change', async () => {
    const layer = await reopenLayer();
    freeDisk();
    await saveTitle(layer.database, 'later');
    await layer.release();
    await reopenLayer();
    expect(await readStoredTitle()).toBe('later');
  });

  it('reports nothing to another key', async () => {
    const { id } = await reopenLayer(`${TEST_LAYER_KEY}!`);
    expect(hasBufferedRows(storage.mainStore.database, id)).toBe(false);
  });
});
