import { createPickedFile } from '../../../../dev/standins/pickedFile';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import { openTestStore } from '../../../../dev/testing/testStore';
import { ALL_ROWS } from '../../../shared/database';
import { listDocuments } from './documentRepository';
import { importDocument } from './importDocument';

const SIZES_BY_NAME = { 'Scan 10': 5, apple: 1, 'scan 2': 3 };

it.each([
  ['newest', ['scan 2', 'apple', 'Scan 10']],
  ['oldest', ['Scan 10', 'apple', 'scan 2']],
  ['name', ['apple', 'scan 2', 'Scan 10']],
  ['largest', ['Scan 10', 'scan 2', 'apple']],
])('lists documents in the order "%s"', async (order, expectedNames) => {
  const device = createTestDevice();
  const store = await openTestStore(device);
  for (const [name, sizeBytes] of Object.entries(SIZES_BY_NAME)) {
    const file = createPickedFile(device.fileSystem, { name, bytes: new Uint8Array(sizeBytes) });
    await importDocument(device, store, file);
  }
  const filter = { collection: 'files', order, searchText: '' };
  const documents = await listDocuments(store.database, filter, ALL_ROWS);
  expect(documents.map(document => document.name)).toEqual(expectedNames);
});
