import { createTestDevice } from '../../../../dev/testing/testDevice';
import { importTextFile, setTestPin, unlockTestVault } from '../../../../dev/testing/testVault';
import { getStorage } from '../../../shared/storage';
import { searchFiles } from './searchFiles';

it('finds matching files outside the Vault only', async () => {
  const device = createTestDevice();
  const { mainStore } = await getStorage(device);
  await setTestPin(device);
  await importTextFile(device, await unlockTestVault(device), 'Tax secret');
  await importTextFile(device, mainStore, 'Lease');
  const { id } = await importTextFile(device, mainStore, 'Tax return');
  expect(await searchFiles(mainStore.database, 'tax', 5)).toEqual([
    {
      id,
      title: 'Tax return.txt',
      detail: 'TXT',
      target: { name: 'FileViewer', params: { documentId: id } },
    },
  ]);
});
