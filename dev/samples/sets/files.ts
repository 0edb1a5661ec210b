import { subHours } from 'date-fns/subHours';
import { importDocument } from '../../../src/entities/document';
import { addPhoto } from '../../../src/pages/scanner/model/addPhoto';
import { saveScan } from '../../../src/pages/scanner/model/saveScan';
import type { Services } from '../../../src/shared/services';
import type { DataStore } from '../../../src/shared/storage';
import { createPickedFile } from '../../standins/pickedFile';
import { createTaskContext } from '../../standins/taskContext';
import type { SampleMedia } from '../sampleMedia';

const SCANS = [
  { name: 'Tenancy agreement', photoNames: ['agreement', 'letter'], ageHours: 0 },
  { name: 'Boiler invoice', photoNames: ['invoice'], ageHours: 1.5 },
  { name: 'Hardware receipt', photoNames: ['receipt'], ageHours: 480 },
];
const PDF_OPTIONS = { layout: 'document', pageSize: 'a4', quality: 'small' } as const;

export default async function addFileSamples(
  services: Services,
  store: DataStore,
  media: SampleMedia,
): Promise<void> {
  function backdateServices(ageHours: number): Services {
    const time = subHours(services.clock.getTime(), ageHours).getTime();
    return { ...services, clock: { ...services.clock, getTime: () => time } };
  }

  for (const { name, photoNames, ageHours } of SCANS) {
    for (const photoName of photoNames) {
      await addPhoto(services.imageProcessor, store, await media.loadPhoto(photoName));
    }
    await saveScan(
      backdateServices(ageHours),
      store,
      { name, options: PDF_OPTIONS },
      createTaskContext(),
    );
  }

  const checklist = createPickedFile(services.fileSystem, {
    name: 'Moving checklist.csv',
    bytes: new TextEncoder().encode('task,done\nBook the van,yes\nRead the meters,no\n'),
  });
  await importDocument(backdateServices(650), store, checklist);
}
