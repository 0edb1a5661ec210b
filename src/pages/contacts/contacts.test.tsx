import { screen } from '@testing-library/react-native';
import addContactSamples from '../../../dev/samples/sets/contacts';
import { findHeading, openTool, pressButton, typeText } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { openTestStore } from '../../../dev/testing/testStore';
import { decodeUtf8, encodeUtf8 } from '../../shared/lib';
import { contactsTool } from '.';
import { listContacts } from './model/contactRepository';

async function openSampleContacts() {
  const device = createTestDevice();
  await addContactSamples(device, await openTestStore(device));
  return openTool(contactsTool, device);
}

it('saves a new contact without its empty rows', async () => {
  const device = await openTool(contactsTool);
  await pressButton('Add');
  await typeText('Name', ' Ada Lovelace ');
  await pressButton('Add a phone');
  await typeText('Phone 2', '020 7946 0123');
  await typeText('Postal code', 'N1 7QT');
  await pressButton('Save');
  await findHeading('Ada Lovelace');
  expect(await listContacts((await openTestStore(device)).database)).toMatchObject([
    { name: 'Ada Lovelace', phones: [{ value: '020 7946 0123' }], postalCode: 'N1 7QT' },
  ]);
});

it('shows the error of each invalid field', async () => {
  await openTool(contactsTool);
  await pressButton('Add');
  await pressButton('Add an email');
  await typeText('Email', 'ada.example.com');
  await pressButton('Save');
  expect(await screen.findByText('Enter a name')).toBeVisible();
  expect(screen.getByText('Enter an address like name@example.com.')).toBeVisible();
});

it('asks before discarding typed text', async () => {
  await openTool(contactsTool);
  await pressButton('Add');
  await typeText('Name', 'Ada');
  await pressButton('Close');
  expect(await findHeading('Discard changes?')).toBeOnTheScreen();
});

it('hands each action of the detail screen to the phone', async () => {
  const device = await openSampleContacts();
  await pressButton(/^Amara Okafor/);
  await pressButton('Call');
  await pressButton('Message 0117 496 0388');
  await pressButton('Email');
  await pressButton('Copy amara@example.com');
  await screen.findByText('Copied');
  expect(device.links.openedUrls).toEqual([
    'tel:07700900412',
    'sms:01174960388',
    'mailto:amara@example.com',
  ]);
  expect(await device.clipboard.getText()).toBe('amara@example.com');
});

it('names the card that an import skipped', async () => {
  const device = await openTool(contactsTool);
  const bytes = encodeUtf8('BEGIN:VCARD\nFN:Ada\nEND:VCARD\nBEGIN:VCARD\nFN:B');
  device.filePicker.nextFiles = [{ name: 'old.vcf', bytes }];
  await pressButton('Import a vCard');
  expect(await findHeading('1 contact added')).toBeOnTheScreen();
  expect(screen.getByText('Card 2 in old.vcf')).toBeOnTheScreen();
});

it('exports every contact in one file', async () => {
  const device = await openSampleContacts();
  await pressButton('More');
  await pressButton('Export all contacts');
  await screen.findByText('Contacts exported');
  const [{ name, bytes }] = device.filePicker.exportedFiles;
  expect(name).toBe('Contacts.vcf');
  expect(decodeUtf8(bytes).match(/^FN:/gm)).toHaveLength(9);
});
