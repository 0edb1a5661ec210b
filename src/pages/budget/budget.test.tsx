import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openTool, pressButton, pressControl, typeText } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { fillDisk, openTestStore } from '../../../dev/testing/testStore';
import { decodeUtf8 } from '../../shared/lib';
import { budgetTool } from '.';
import { insertEntry, loadMonth } from './model/budgetRepository';

const FIELD_LABEL = 'Amount for Coffee';
const ENTRY = {
  id: 'coffee',
  month: '2027-01',
  type: 'out',
  category: 'Coffee',
  amount: 500,
  position: 0,
};

let device;

async function blurField(label) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

async function readStoredAmount() {
  const { database } = await openTestStore(device);
  return (await loadMonth(database, ENTRY.month)).entries[0].amount;
}

beforeEach(async () => {
  device = createTestDevice();
  await insertEntry((await openTestStore(device)).database, ENTRY);
  await openTool(budgetTool, device);
});

it('acceptance check 10: flags 12.345 without saving it or any prefix of it', async () => {
  for (const text of ['1', '12', '12.', '12.3', '12.34', '12.345'])
    await typeText(FIELD_LABEL, text);
  await blurField(FIELD_LABEL);
  expect(screen.getByRole('alert')).toHaveTextContent('Use up to 2 decimals, or type 12345');
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveStyle({ color: '#B3261E' });
  expect(screen.getByText('-£5.00')).toBeVisible();
  expect(await readStoredAmount()).toBe(500);
});

it('adds the amount of a new category to the balance when editing ends', async () => {
  await pressButton('Add an income category');
  await typeText('Name', 'Salary');
  await pressButton('Save');
  await typeText('Amount for Salary', '1.234,56');
  await blurField('Amount for Salary');
  expect(await screen.findByText('£1,229.56')).toBeVisible();
});

it('saves the amount being typed when the app goes to the background', async () => {
  await typeText(FIELD_LABEL, '12,50');
  await act(async () => device.appLifecycle.emitState('background'));
  await screen.findByText('-£12.50');
  expect(await readStoredAmount()).toBe(1250);
});

it('keeps the typed amount in a red row when the disk is full', async () => {
  fillDisk(device);
  await typeText(FIELD_LABEL, '7');
  await blurField(FIELD_LABEL);
  await waitFor(() => expect(screen.getByDisplayValue('7')).toHaveStyle({ color: '#B3261E' }));
});

it('starts the next month from an amount that was still being typed', async () => {
  await typeText(FIELD_LABEL, '7');
  await pressButton('Next month');
  await pressButton('Start from January');
  await pressButton('Copy categories and amounts');
  await screen.findByText('-£7.00');
  await pressButton('Year overview');
  expect(await screen.findByText('-£14.00')).toBeVisible();
});

it('says that an invalid amount was not saved when the month is left', async () => {
  await typeText(FIELD_LABEL, '12.345');
  await pressButton('Next month');
  expect(await screen.findByText('The amount for Coffee was not saved')).toBeOnTheScreen();
});

it('restores the stored amount of a deleted category with Undo', async () => {
  await typeText(FIELD_LABEL, 'abc');
  await pressButton('Actions for Coffee');
  await pressButton('Delete');
  await screen.findByText(/^Keep track/);
  await pressButton('Deleted Coffee, Undo');
  expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue('5.00');
});

it('shows the balance in the chosen currency', async () => {
  await pressButton('More');
  await pressButton('Currency: GBP');
  await typeText('Search currencies', 'euro');
  await pressControl('radio', 'EUR, euro');
  expect(await screen.findByText('-€5.00')).toBeVisible();
});

it('shares the month as a CSV file', async () => {
  await pressButton('More');
  await pressButton('Export this month as CSV');
  await waitFor(() => expect(device.sharing.sharedFiles).toHaveLength(1));
  const [{ name, bytes }] = device.sharing.sharedFiles;
  expect(name).toBe('Budget 2027-01.csv');
  expect(decodeUtf8(bytes)).toContain('2027-01,Expense,Coffee,5.00,GBP');
});
