import { createPickedFile } from '../../../../dev/standins/pickedFile';
import { createLetterParty, scanCard } from '../../../../dev/testing/letterParties';
import { ALL_ROWS } from '../../../shared/database';
import { FileTooLargeError } from '../../../shared/storage';
import { listCorrespondents, removeCorrespondent } from './correspondentRepository';
import { importLetter } from './importLetter';
import { deleteLetter, findLetter, listLetters, saveDraft } from './letterRepository';
import { searchLetterRecords } from './searchLetterRecords';
import { shareDraft, shareMessage } from './shareLetter';

const DRAFT = { id: 'draft', correspondentId: null, body: 'Meet at the café' };

let ada;
let bo;
let recipient;

async function sendDraft(draft = DRAFT) {
  await shareDraft(ada, recipient, draft);
  return ada.services.sharing.sharedFiles.at(-1);
}

function importFile(party, file) {
  return importLetter(party, createPickedFile(party.services.fileSystem, file));
}

const listInbox = party => listLetters(party.database, 'in', ALL_ROWS);
const listSent = party => listLetters(party.database, 'out', ALL_ROWS);

beforeEach(async () => {
  ada = await createLetterParty('Ada');
  bo = await createLetterParty('Bo');
  await scanCard(ada, bo);
  [recipient] = await listCorrespondents(ada.database);
});

describe('from a known sender', () => {
  beforeEach(() => scanCard(bo, ada));

  it('files a letter once when it is opened twice', async () => {
    const file = await sendDraft();
    const id = await importFile(bo, file);
    expect(await importFile(bo, file)).toBe(id);
    expect(await listInbox(bo)).toMatchObject([
      { id, state: 'opened', correspondentLabel: 'Ada', body: DRAFT.body },
    ]);
  });

  it('files a letter once when it is shared again', async () => {
    await importFile(bo, await sendDraft());
    const { messageId, sentAt, body } = await findLetter(ada.database, DRAFT.id);
    await shareMessage(ada, recipient, { id: messageId, sentAt, body });
    await importFile(bo, ada.services.sharing.sharedFiles[1]);
    expect(await listInbox(bo)).toHaveLength(1);
  });

  it.each([
    ['JSON syntax', 0],
    ['version', 5],
    ['box', 200],
  ])('stores a letter with a changed byte in its %s as failed', async (_part, offset) => {
    const file = await sendDraft();
    file.bytes[offset] ^= 0x03;
    await expect(importFile(bo, file)).rejects.toThrow('notForThisPhone');
    expect(await listInbox(bo)).toMatchObject([{ state: 'failed', body: '' }]);
  });

  it('leaves a damaged letter failed after a scan', async () => {
    const file = await sendDraft();
    await Promise.allSettled([importFile(bo, { ...file, bytes: file.bytes.slice(0, -10) })]);
    await scanCard(bo, ada);
    expect(await listInbox(bo)).toMatchObject([{ state: 'failed' }]);
  });

  it('stores our own letter as failed', async () => {
    await expect(importFile(ada, await sendDraft())).rejects.toThrow('notForThisPhone');
    expect(await listInbox(ada)).toMatchObject([{ state: 'failed' }]);
  });

  it('refuses a letter after its sender is removed', async () => {
    await importFile(bo, await sendDraft());
    await removeCorrespondent(bo.database, (await listCorrespondents(bo.database))[0].id);
    const file = await sendDraft({ ...DRAFT, id: 'second' });
    await expect(importFile(bo, file)).rejects.toThrow('notForThisPhone');
  });

  it.each([
    ['prefixes without accents', 'CAFE mee'],
    ['the label of its sender', 'ad'],
  ])('finds a letter by %s', async (_name, searchText) => {
    const letterId = await importFile(bo, await sendDraft());
    expect(await searchLetterRecords(bo.database, searchText, 5)).toMatchObject([
      { title: 'Ada', target: { name: 'LetterReader', params: { letterId } } },
    ]);
  });
});

describe('from an unknown sender', () => {
  let file;

  beforeEach(async () => {
    file = await sendDraft();
    await Promise.allSettled([importFile(bo, file)]);
  });

  it('stores one failed letter for repeated attempts', async () => {
    await expect(importFile(bo, file)).rejects.toThrow('notForThisPhone');
    expect(await listInbox(bo)).toMatchObject([{ state: 'failed', body: '' }]);
  });

  it('opens the failed letter when the card is scanned', async () => {
    const [{ id }] = await listInbox(bo);
    await scanCard(bo, ada);
    expect(await listInbox(bo)).toMatchObject([{ id, state: 'opened', body: DRAFT.body }]);
  });

  it('opens the same file after the card is scanned', async () => {
    await scanCard(bo, ada);
    const id = await importFile(bo, file);
    expect(await listInbox(bo)).toMatchObject([{ id, state: 'opened' }]);
  });
});

it('refuses a huge file before copying it', async () => {
  const file = { name: 'video.letter', sizeBytes: 3e9, copyTo: jest.fn() };
  await expect(importLetter(bo, file)).rejects.toThrow(FileTooLargeError);
  expect(file.copyTo).not.toHaveBeenCalled();
});

it('stores nothing for a file that is not a letter', async () => {
  const file = { name: 'photo.letter', bytes: Uint8Array.of(0xff, 0xd8) };
  await expect(importFile(bo, file)).rejects.toThrow('notLetter');
  expect(await listInbox(bo)).toEqual([]);
});

describe('a draft', () => {
  beforeEach(() => saveDraft(ada.database, { ...DRAFT, correspondentId: recipient.id }, 1));

  it('is deleted when its text is cleared', async () => {
    await saveDraft(ada.database, { ...DRAFT, body: ' \n' }, 2);
    expect(await listSent(ada)).toEqual([]);
  });

  it('stays a draft when the share sheet is dismissed', async () => {
    ada.services.sharing.shareFiles = async () => false;
    await sendDraft();
    expect(await listSent(ada)).toMatchObject([{ state: 'draft' }]);
  });

  it('cannot overwrite its sealed letter', async () => {
    await sendDraft();
    await saveDraft(ada.database, { ...DRAFT, body: 'Late autosave' }, 2);
    expect(await listSent(ada)).toMatchObject([{ state: 'sealed', body: DRAFT.body }]);
  });

  it('keeps its text when its recipient is removed', async () => {
    await removeCorrespondent(ada.database, recipient.id);
    expect(await listSent(ada)).toMatchObject([{ correspondentId: null, body: DRAFT.body }]);
  });
});

describe('a removed correspondent', () => {
  beforeEach(async () => {
    await sendDraft();
    await removeCorrespondent(ada.database, recipient.id);
  });

  it('still labels its letters', async () => {
    expect(await listSent(ada)).toMatchObject([{ correspondentLabel: 'Bo' }]);
  });

  it('is deleted with its last letter', async () => {
    await deleteLetter(ada.database, DRAFT.id);
    expect(await ada.database.query('SELECT * FROM correspondents')).toEqual([]);
  });
});
