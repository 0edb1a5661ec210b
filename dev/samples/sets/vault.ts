import range from 'lodash-es/range';
import { createVault, hasVaultPin, openVault } from '../../../src/entities/vault';
import { addPhoto } from '../../../src/pages/scanner/model/addPhoto';
import { saveScanToVault } from '../../../src/pages/scanner/model/saveScan';
import type { Services } from '../../../src/shared/services';
import { getStorage, type DataStore } from '../../../src/shared/storage';
import { createTaskContext } from '../../standins/taskContext';
import { TEST_PIN } from '../../testSecrets';
import { importLandscapes } from '../importLandscapes';
import type { SampleMedia } from '../sampleMedia';

const SCANS = [
  { name: 'Signed lease', photoName: 'agreement' },
  { name: 'Club card', photoName: 'id-front' },
];
const PDF_OPTIONS = { layout: 'document', pageSize: 'fit', quality: 'small' } as const;

export default async function addVaultSamples(
  services: Services,
  mainStore: DataStore,
  media: SampleMedia,
): Promise<void> {
  if (await hasVaultPin(mainStore.database)) return;
  const storage = await getStorage(services);
  const vault = await openVault(services, storage, await createVault(services, storage, TEST_PIN));
  for (const { name, photoName } of SCANS) {
    await addPhoto(services.imageProcessor, mainStore, await media.loadPhoto(photoName));
    const request = { name, options: PDF_OPTIONS };
    await saveScanToVault(services, { mainStore, vault }, request, createTaskContext());
  }
  await importLandscapes(services, vault, media, range(1873, 1878));
  await vault.release();
}
