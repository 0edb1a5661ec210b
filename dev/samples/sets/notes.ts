import { subHours } from 'date-fns/subHours';
import { addNotePhoto, saveNoteText, setNotePinned } from '../../../src/entities/note';
import { generateId } from '../../../src/shared/lib';
import type { Services } from '../../../src/shared/services';
import type { DataStore } from '../../../src/shared/storage';
import { createPickedFile } from '../../standins/pickedFile';
import type { SampleMedia } from '../sampleMedia';

function buildChecklist(checkedItems: string[], uncheckedItems: string[]): string {
  const items = [
    ...checkedItems.map(item => `<li checked>${item}</li>`),
    ...uncheckedItems.map(item => `<li>${item}</li>`),
  ];
  return `<ul data-type="checkbox">${items.join('')}</ul>`;
}

const NOTES = [
  {
    title: 'Coast weekend',
    bodyHtml:
      '<p>Train at <b>08:12</b>. Book the room with the view, ask about <i>late check-out</i>.</p>' +
      `<br><h2>To pack</h2>${buildChecklist(['Boots', 'Tide table'], ['Flask'])}`,
    ageHours: 0.5,
    photoNames: ['noon', 'dusk'] as const,
  },
  {
    title: 'Groceries',
    bodyHtml: buildChecklist(['oats'], ['lemons', 'rye bread', 'coffee']),
    ageHours: 2,
    isPinned: true,
  },
  {
    title: 'Shelf measurements',
    bodyHtml: '<p>182 wide, 34 deep. Leave room for the <u>socket</u> on the left.</p>',
    ageHours: 4.2,
  },
  {
    title: 'Books to find',
    bodyHtml: '<ul><li>Something on tides.</li><li>The one about maps from the radio.</li></ul>',
    ageHours: 24,
  },
  {
    title: '',
    bodyHtml:
      '<p>Crème brûlée for six</p><p>Six yolks, 500 ml cream, one vanilla pod. 150 °C for 35 minutes.</p>',
    ageHours: 600,
  },
];

export default async function addNoteSamples(
  services: Services,
  store: DataStore,
  media: SampleMedia,
): Promise<void> {
  for (const { ageHours, photoNames = [], isPinned = false, ...text } of NOTES) {
    const noteId = generateId();
    for (const name of photoNames) {
      const file = createPickedFile(services.fileSystem, {
        name,
        bytes: await media.drawCoast(name),
      });
      await addNotePhoto(services, store, noteId, file);
    }
    await saveNoteText(
      store.database,
      noteId,
      text,
      subHours(services.clock.getTime(), ageHours).getTime(),
    );
    await setNotePinned(store.database, noteId, isPinned);
  }
}
