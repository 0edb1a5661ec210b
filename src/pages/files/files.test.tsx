import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  findHeading,
  openTool,
  pressButton,
  pressControl,
  typeText,
} from '../../../dev/testing/renderApp';
import { listMediaPaths } from '../../../dev/testing/testStore';
import { filesTool } from '.';

let device;

async function importFiles(...names) {
  device = await openTool(filesTool);
  device.filePicker.nextFiles = names.map((name, index) => ({ name, bytes: Uint8Array.of(index) }));
  await pressButton('Add');
  await screen.findByText('Saved to Files');
}

function listVisibleNames() {
  return screen.queryAllByText(/\.(txt|pdf)$/).map(element => element.props.children);
}

it('stays on the list after an import', async () => {
  await importFiles('notes.txt');
  expect(await findHeading('Files')).toBeVisible();
});

it('opens the imported file from the toast', async () => {
  await importFiles('notes.txt');
  await pressButton('Saved to Files, Open');
  expect(await findHeading('notes.txt')).toBeVisible();
});

it.each([
  ['RESUME', 'Résumé.pdf'],
  ['%', '100% final.txt'],
  ['txt 100', '100% final.txt'],
])('searches for %s', async (searchText, expectedName) => {
  await importFiles('Résumé.pdf', '100% final.txt');
  await typeText('Search files', searchText);
  await waitFor(() => expect(listVisibleNames()).toEqual([expectedName]));
});

it('does not double an extension typed in a new name', async () => {
  await importFiles('old.txt');
  await pressButton('Actions for old.txt');
  await pressButton('Rename');
  await typeText('Name', 'new.txt');
  await pressButton('Save');
  expect(await screen.findByText('new.txt')).toBeVisible();
});

it('exports the bytes that were imported', async () => {
  await importFiles('請求書.txt');
  await pressButton(/^Actions for/);
  await pressButton('Export');
  await screen.findByText('Exported');
  expect(device.filePicker.exportedFiles).toEqual(device.filePicker.nextFiles);
});

it('keeps no copy of an exported file', async () => {
  await importFiles('bill.pdf');
  await pressButton('Actions for bill.pdf');
  await pressButton('Export');
  await screen.findByText('Exported');
  expect([...device.fileSystem.entries.keys()].filter(path => path.endsWith('/bill.pdf'))).toEqual(
    [],
  );
});

it('shares two files of one name under distinct names', async () => {
  await importFiles('other.txt', 'bill.pdf', 'bill.pdf');
  await pressButton('Actions for other.txt');
  await pressButton('Select');
  await pressButton('Select all');
  await findHeading('3 selected');
  await pressButton('Share');
  await waitFor(() =>
    expect(device.sharing.sharedFiles.map(file => file.name)).toEqual([
      'bill.pdf',
      'bill (2).pdf',
      'other.txt',
    ]),
  );
});

it('deletes the selected files from the disk', async () => {
  await importFiles('a.txt', 'b.txt', 'kept.pdf');
  fireEvent(await screen.findByRole('button', { name: /^a.txt/ }), 'longPress');
  await pressControl('checkbox', /^b.txt/);
  await pressButton('Delete');
  await pressButton('Delete');
  await waitFor(() => expect(listMediaPaths(device)).toEqual([expect.stringMatching(/\.pdf$/)]));
});

it('passes the typed password to a protected PDF', async () => {
  await importFiles('locked.pdf');
  await pressButton(/^locked.pdf/);
  fireEvent(await screen.findByTestId('pdf-view'), 'error', 'password');
  await typeText('Password', 'secret');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  expect(await screen.findByTestId('pdf-view')).toHaveProp('password', 'secret');
});
