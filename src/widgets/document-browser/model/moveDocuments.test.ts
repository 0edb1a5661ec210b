import { createHash } from 'node:crypto';
import { createOriginalPhoto } from '../../../../dev/standins/pickedFile';
import { createTaskContext } from '../../../../dev/standins/taskContext';
import { FAULTS, injectFault } from '../../../../dev/testing/faultInjection';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import { loadHeicPhoto, loadTestPhoto } from '../../../../dev/testing/testPhotos';
import {
  findPathsContaining,
  importTextFile,
  listFileNames,
  setTestPin,
  unlockTestVault,
} from '../../../../dev/testing/testVault';
import { importPhoto, UnsavedScanError } from '../../../entities/document';
import { openVault } from '../../../entities/vault';
import { readEncryptedRows } from '../../../entities/vault/model/vaultRepository';
import { addPhoto } from '../../../pages/scanner/model/addPhoto';
import { saveScan, saveScanToVault } from '../../../pages/scanner/model/saveScan';
import { findDraft, reopenScan } from '../../../pages/scanner/model/scanRepository';
import { CancellationError } from '../../../shared/lib';
import { deleteObsoleteMedia, deleteUncommittedMedia, getStorage } from '../../../shared/storage';
import { moveDocuments } from './moveDocuments';

const MARKER = 'zebracorn';
const SAVE_REQUEST = {
  name: `${MARKER} scan`,
  options: { layout: 'document', pageSize: 'a4', quality: 'small' },
};
// Names and text, every PDF, and the start of every JPEG's quantisation table.
const PLAINTEXT_MARKERS = [MARKER, '%PDF-', Uint8Array.of(0xff, 0xdb, 0x00, 0x43, 0x00)];

let device;
let vaultKey;
let mainStore;
let vault;
let documentIds;

beforeEach(async () => {
  device = createTestDevice();
  vaultKey = await setTestPin(device);
  vault = await unlockTestVault(device);
  ({ mainStore } = await getStorage(device));
  await addPhoto(device.imageProcessor, mainStore, (await loadTestPhoto('letter')).bytes);
  const scan = await saveScan(device, mainStore, SAVE_REQUEST, createTaskContext());
  documentIds = [scan.id, (await importTextFile(device, mainStore, MARKER)).id];
});

function move(direction, ids = documentIds, task = createTaskContext()) {
  return moveDocuments({ mainStore, vault, direction }, ids, task);
}

function findPlaintextPaths() {
  return PLAINTEXT_MARKERS.flatMap(marker => findPathsContaining(device, marker));
}

function countMediaFiles() {
  return [...device.fileSystem.entries.keys()].filter(path =>
    /data\/.+\/(media|vault)\//.test(path),
  ).length;
}

/** Returns a label and a content hash for every file that the store's rows refer to. */
async function readContent({ database, media }) {
  const rows = await database.query(
    `SELECT name AS label, path FROM documents
     UNION ALL SELECT 'thumbnail ' || name, thumbnail_path FROM documents WHERE thumbnail_path NOT NULL
     UNION ALL SELECT 'reduced copy', preview_path FROM documents WHERE preview_path NOT NULL
     UNION ALL SELECT 'photo ' || corners_json, photo_path FROM scan_pages
     UNION ALL SELECT 'preview', preview_path FROM scan_pages ORDER BY label`,
  );
  const hashFile = async path =>
    createHash('sha256')
      .update(await media.readFile(path))
      .digest('hex');
  return Promise.all(rows.map(async ({ label, path }) => [label, await hashFile(path)]));
}

it('leaves no name, content, thumbnail or original readable', async () => {
  for (const marker of PLAINTEXT_MARKERS)
    expect(findPathsContaining(device, marker)).not.toEqual([]);
  await move('intoVault');
  expect(findPlaintextPaths()).toEqual([]);
});

it('brings back identical content', async () => {
  const expectedContent = await readContent(mainStore);
  await move('intoVault');
  await move('outOfVault');
  expect(await readContent(mainStore)).toEqual(expectedContent);
});

it('leaves no copy behind after a round trip', async () => {
  const expectedFileCount = countMediaFiles();
  await move('intoVault');
  await move('outOfVault');
  expect(countMediaFiles()).toBe(expectedFileCount);
});

it('moves nothing when it is cancelled', async () => {
  const controller = new AbortController();
  const task = {
    signal: controller.signal,
    reportProgress: index => index === 1 && controller.abort(),
  };
  await expect(move('intoVault', documentIds, task)).rejects.toThrow(CancellationError);
  expect(await listFileNames(vault)).toEqual([]);
  expect(countMediaFiles()).toBe(5);
});

it('refuses a scan that is being edited', async () => {
  await reopenScan(mainStore.database, documentIds[0]);
  await expect(move('intoVault')).rejects.toThrow(UnsavedScanError);
});

describe('saving a scan to the Vault', () => {
  const saveToVault = () =>
    saveScanToVault(device, { mainStore, vault }, SAVE_REQUEST, createTaskContext());

  it('leaves nothing of a new scan readable', async () => {
    await move('intoVault');
    await addPhoto(device.imageProcessor, mainStore, (await loadTestPhoto('invoice')).bytes);
    await saveToVault();
    expect(findPlaintextPaths()).toEqual([]);
  });

  it('takes an edited scan out of Files', async () => {
    await reopenScan(mainStore.database, documentIds[0]);
    await saveToVault();
    expect(await listFileNames(mainStore)).toEqual([MARKER]);
    expect(await listFileNames(vault)).toEqual([SAVE_REQUEST.name]);
  });

  it('keeps the original photo for later editing', async () => {
    const { bytes } = await loadTestPhoto('invoice');
    await addPhoto(device.imageProcessor, mainStore, bytes);
    const documentId = await saveToVault();
    await move('outOfVault', [documentId]);
    await reopenScan(mainStore.database, documentId);
    const { pages } = await findDraft(mainStore.database);
    expect(await mainStore.media.readFile(pages[0].photoPath)).toEqual(bytes);
  });
});

describe.each(['intoVault', 'outOfVault'])('an interrupted move %s', direction => {
  // Each iteration opens the Vault, so its database starts as a copy that is already migrated.
  beforeEach(async () => {
    const template = createTestDevice();
    const { dataDirectory } = await getStorage(template);
    const bytes = await template.fileSystem.readFile(`${dataDirectory}/main.db`);
    device.sqlite.openInMemory = async () => {
      await template.fileSystem.writeFile('/cache/copy.db', bytes);
      return template.sqlite.openFile('/cache/copy.db');
    };
  });

  async function runMove(services) {
    const storage = await getStorage(services);
    const openedVault = await openVault(services, storage, vaultKey);
    const stores = { mainStore: storage.mainStore, vault: openedVault, direction };
    await moveDocuments(stores, documentIds, createTaskContext()).finally(openedVault.release);
  }

  /** Runs the clean-up of a launch and an unlock, then reads both stores. */
  async function readStateAfterRestart(initialCiphertext) {
    await device.fileSystem.clearTemporaryFiles();
    const storage = await getStorage({ ...device });
    await deleteObsoleteMedia(storage.mainStore);
    await deleteUncommittedMedia(storage.mainStore);
    // Opening is slow, and an unchanged ciphertext holds the rows that `vault` already has.
    const isUnchanged = initialCiphertext.equals(
      await readEncryptedRows(storage.mainStore.database),
    );
    const openedVault = await openVault(
      device,
      isUnchanged ? await getStorage(device) : storage,
      vaultKey,
    );
    const state = {
      main: await readContent(storage.mainStore),
      vault: await readContent(openedVault),
      fileCount: countMediaFiles(),
      hasPlaintext: findPlaintextPaths().length > 0,
    };
    await Promise.all([openedVault.release(), storage.mainStore.database.close()]);
    return state;
  }

  it.each(FAULTS)('is wholly done or undone after a %s at any operation', async fault => {
    const content = await readContent(mainStore);
    const inMain = { main: content, vault: [], fileCount: content.length, hasPlaintext: true };
    const inVault = { main: [], vault: content, fileCount: content.length, hasPlaintext: false };
    const [oldState, newState] = direction === 'intoVault' ? [inMain, inVault] : [inVault, inMain];
    if (direction === 'outOfVault') await move('intoVault');
    const { entries } = device.fileSystem;
    const initialEntries = [...entries];
    const initialCiphertext = Buffer.from(await readEncryptedRows(mainStore.database));

    const outcomes = new Set();
    for (let operationIndex = 0, hasFailed = true; hasFailed; operationIndex++) {
      entries.clear();
      for (const [path, bytes] of initialEntries) entries.set(path, bytes);
      const faulty = injectFault(device, fault, operationIndex);
      const [{ status }] = await Promise.allSettled([runMove(faulty.services)]);
      await faulty.closeConnections();
      hasFailed = faulty.hasFailed();
      outcomes.add(status);
      expect(await readStateAfterRestart(initialCiphertext)).toEqual(
        status === 'fulfilled' ? newState : oldState,
      );
    }
    expect(outcomes).toEqual(new Set(['rejected', 'fulfilled']));
  });
});

it('moves the original bytes of a photo with its preview', async () => {
  const photo = createOriginalPhoto(device.fileSystem, await loadHeicPhoto());
  const { id } = await importPhoto(device, mainStore, photo);
  const expectedContent = await readContent(mainStore);
  await move('intoVault', [...documentIds, id]);
  expect(await readContent(vault)).toEqual(expectedContent);
});
