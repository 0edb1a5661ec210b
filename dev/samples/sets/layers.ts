import { subDays } from 'date-fns/subDays';
import { importDocument } from '../../../src/entities/document';
import { saveNoteText } from '../../../src/entities/note';
import { openLayer } from '../../../src/pages/layers/model/layerStore';
import { generateId } from '../../../src/shared/lib';
import type { Services } from '../../../src/shared/services';
import { getStorage, type DataStore } from '../../../src/shared/storage';
import { createPickedFile } from '../../standins/pickedFile';
import { TEST_LAYER_KEY } from '../../testSecrets';
import type { SampleMedia } from '../sampleMedia';

const NOTES = [
  {
    title: 'Surprise for Noor',
    text: 'The boathouse is free on the 14th. Ask Sam to bring her at seven.',
    ageDays: 0,
  },
  {
    title: 'If I change jobs',
    text: 'Three months of savings first, then talk to Priya.',
    ageDays: 1,
  },
];

export default async function addLayerSamples(
  services: Services,
  _mainStore: DataStore,
  media: SampleMedia,
): Promise<void> {
  const layer = await openLayer(services, await getStorage(services), TEST_LAYER_KEY);
  for (const { title, text, ageDays } of NOTES) {
    const time = subDays(services.clock.getTime(), ageDays).getTime();
    await saveNoteText(
      layer.database,
      generateId(),
      { title, bodyHtml: `<html><p>${text}</p></html>` },
      time,
    );
  }
  const receipt = { name: 'Gift receipt.jpg', bytes: await media.loadPhoto('receipt') };
  await importDocument(services, layer, createPickedFile(services.fileSystem, receipt));
  await layer.release();
}
