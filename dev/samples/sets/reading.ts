import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { saveReadingPosition, type ReadingFile } from '../../../src/entities/reading-item';
import { computeFileFingerprint } from '../../../src/features/import-files';
import { storeArticle } from '../../../src/pages/articles/model/storeArticle';
import { storeBook } from '../../../src/pages/books/model/storeBook';
import { encodeUtf8 } from '../../../src/shared/lib';
import type { Services } from '../../../src/shared/services';
import { createTemporaryDirectory, type DataStore } from '../../../src/shared/storage';
import { buildEpub } from '../reading/buildEpub';
import { buildSamplePage, HISTORY_OF_MAPS, SAMPLE_PAGES } from '../reading/sampleTexts';

const REPAIR_STEPS = {
  'Mending a puncture':
    'Take the wheel off and lever one side of the tyre over the rim. Pump a little air into the tube, and listen for the hole. Roughen it, spread the glue, and wait until it looks dry.',
  'Adjusting the brakes':
    'The pads should meet the rim squarely and never touch the tyre. Turn the barrel until the lever stops two fingers short of the handlebar.',
  'Oiling the chain':
    'Wipe the chain first. Put one drop on each roller, turn the pedals backwards for a minute, and wipe it again.',
};

const SHORT_BOOKS = [
  {
    title: 'The Night Sky',
    author: 'Ines Halloran',
    text: 'Give your eyes twenty minutes, and the dark fills up.',
    progress: 1,
  },
  {
    title: 'Bread at Home',
    author: 'Tomas Reyl',
    text: 'Flour, water and salt do most of the work while you sleep.',
    progress: null,
  },
  {
    title: 'Tides and Weather',
    author: 'Owen Pryce',
    text: 'The sea is fifty minutes later every day, and never apologises.',
    progress: 0.8,
  },
];

async function buildRepairManual(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  pdf.setAuthor('Mira Okafor');
  for (const [heading, text] of Object.entries(REPAIR_STEPS)) {
    const page = pdf.addPage([420, 595]);
    page.drawText(heading, { x: 40, y: 520, size: 26, font });
    page.drawText(text, { x: 40, y: 480, size: 16, lineHeight: 24, maxWidth: 340, font });
  }
  return pdf.save();
}

export default async function addReadingSamples(
  services: Services,
  store: DataStore,
): Promise<void> {
  const { clock, fileSystem } = services;
  const { signal } = new AbortController();

  async function writeFile(name: string, bytes: Uint8Array): Promise<ReadingFile> {
    const absolutePath = `${await createTemporaryDirectory(fileSystem)}/content`;
    await fileSystem.writeFile(absolutePath, bytes);
    return {
      name,
      absolutePath,
      fingerprint: await computeFileFingerprint(services, absolutePath),
    };
  }

  const addBook = async (name: string, bytes: Uint8Array): Promise<string> =>
    storeBook(services, store, await writeFile(name, bytes), signal);
  const saveProgress = (itemId: string, sectionIndex: number, progress: number): Promise<void> =>
    saveReadingPosition(
      store.database,
      itemId,
      { sectionIndex, textOffset: 0, progress },
      clock.getTime(),
    );

  await addBook('Bicycle Repair.pdf', await buildRepairManual());
  for (const { title, author, text, progress } of SHORT_BOOKS) {
    const chapters = [{ title, body: `<h1>${title}</h1><p>${text}</p>` }];
    const itemId = await addBook(`${title}.epub`, buildEpub({ title, author, chapters }));
    if (progress !== null) await saveProgress(itemId, 0, progress);
  }
  await saveProgress(await addBook('maps.epub', buildEpub(HISTORY_OF_MAPS)), 3, 3 / 8);

  for (const page of SAMPLE_PAGES) {
    const file = await writeFile('page.html', encodeUtf8(buildSamplePage(page)));
    const itemId = await storeArticle(services, store, file, signal);
    if (page === SAMPLE_PAGES[0]) await saveProgress(itemId, 0, 1);
  }
}
