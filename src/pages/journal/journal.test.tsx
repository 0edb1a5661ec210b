import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTool, pressButton, pressControl, typeText } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { openTestStore } from '../../../dev/testing/testStore';
import { ALL_ROWS } from '../../shared/database';
import { createFormatter } from '../../shared/i18n';
import { listEntries, saveEntry } from './model/journalRepository';
import { journalTool } from '.';

const EARLIER_ENTRY = { date: '2027-01-06', body: 'Rain all day', mood: 2, updatedAt: 1 };

async function writeFirstEntry(device = createTestDevice()) {
  await openTool(journalTool, device);
  await pressButton('Add');
  await typeText('Entry text', 'Cold swim');
  await screen.findByText(/^Saved ·/);
  return device;
}

async function listStoredEntries(device) {
  return listEntries((await openTestStore(device)).database, '', ALL_ROWS);
}

it.each([
  ['America/Los_Angeles', '2027-01-08T23:50:00-08:00', '2027-01-08'],
  ['Asia/Tokyo', '2027-01-09T00:10:00+09:00', '2027-01-09'],
])('files an entry written in %s at %s under %s', async (timeZone, instant, expectedDate) => {
  setTimeZone(timeZone);
  const device = createTestDevice();
  device.clock.setTime(instant);
  await writeFirstEntry(device);
  expect(await listStoredEntries(device)).toMatchObject([{ date: expectedDate }]);
});

it('moves an entry to a free date', async () => {
  const device = await writeFirstEntry();
  await pressControl('radio', 'Great');
  await pressButton(/^Change date/);
  await pressButton(/^Monday,? 4 January/);
  await screen.findByLabelText(/^Change date, Monday/);
  expect(await listStoredEntries(device)).toEqual([
    { date: '2027-01-04', mood: 5, excerpt: 'Cold swim' },
  ]);
});

it('offers to open an occupied date instead of overwriting it', async () => {
  const device = createTestDevice();
  await saveEntry((await openTestStore(device)).database, EARLIER_ENTRY);
  await openTool(journalTool, device);
  await pressControl('radio', 'Okay');
  await screen.findByRole('radio', { name: 'Okay', checked: true });
  await pressButton('Write about today');
  await typeText('Entry text', 'Cold swim');
  await pressButton(/^Change date/);
  await pressButton(/Has an entry, Mood: Low/);
  await pressButton('Open that day');
  await screen.findByDisplayValue('Rain all day');
  expect(await listStoredEntries(device)).toMatchObject([
    { date: '2027-01-08', mood: 3, excerpt: 'Cold swim' },
    { date: '2027-01-06', excerpt: 'Rain all day' },
  ]);
});

it('undoes a deletion', async () => {
  await writeFirstEntry();
  await pressControl('radio', 'Great');
  await pressButton('Delete');
  await screen.findByText('Keep a few lines about each day.');
  await pressButton('Entry deleted, Undo');
  expect(await screen.findByText('Cold swim')).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: 'Great', checked: true })).toBeOnTheScreen();
});

it('offers Undo after a double tap on Delete', async () => {
  await writeFirstEntry();
  await pressControl('radio', 'Great');
  const deleteButton = await screen.findByRole('button', { name: 'Delete', disabled: false });
  await act(async () => {
    fireEvent.press(deleteButton);
    fireEvent.press(deleteButton);
  });
  await screen.findByText('Keep a few lines about each day.');
  await pressButton('Entry deleted, Undo');
  expect(await screen.findByText('Cold swim')).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: 'Great', checked: true })).toBeOnTheScreen();
});

it('titles a search result with its day', async () => {
  const device = createTestDevice();
  const { database } = await openTestStore(device);
  await saveEntry(database, EARLIER_ENTRY);
  const formatter = createFormatter('en', device.region.getSettings(), device.clock);
  expect(await journalTool.searchRecords(database, 'rain', 5, formatter)).toMatchObject([
    {
      title: expect.stringContaining('6 January 2027'),
      target: { params: { date: '2027-01-06' } },
    },
  ]);
});
