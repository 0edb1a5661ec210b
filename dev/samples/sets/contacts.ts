import { EMPTY_CONTACT, type ContactFields } from '../../../src/pages/contacts/model/contact';
import { saveContact } from '../../../src/pages/contacts/model/contactRepository';
import { generateId } from '../../../src/shared/lib';
import type { Services } from '../../../src/shared/services';
import type { DataStore } from '../../../src/shared/storage';

const CONTACTS: Partial<ContactFields>[] = [
  {
    name: 'Alder Row Dental',
    phones: [{ value: '020 7946 0123', label: '' }],
    street: '3 Alder Row',
    city: 'London',
    postalCode: 'N1 7QT',
    country: 'United Kingdom',
  },
  {
    name: 'Amara Okafor',
    phones: [
      { value: '07700 900412', label: 'mobile' },
      { value: '0117 496 0388', label: 'work' },
    ],
    emails: [{ value: 'amara@example.com', label: 'home' }],
    street: '27 Harbour Lane',
    city: 'Bristol',
    postalCode: 'BS1 4RN',
    country: 'United Kingdom',
    note: 'Has the spare key. Birthday on 14 March.',
  },
  { name: 'Bruno Carvalho', phones: [{ value: '07700 900871', label: 'mobile' }] },
  { name: 'Élise Marchand', emails: [{ value: 'elise@example.org', label: '' }] },
  {
    name: 'Eastgate Boiler and Plumbing Services (emergency line)',
    phones: [{ value: '0808 157 0192', label: 'work' }],
  },
  { name: 'Grandma', phones: [{ value: '01632 960054', label: 'home' }], city: 'Whitby' },
  { name: 'Jonas Lindqvist', phones: [{ value: '07700 900236', label: 'mobile' }] },
  { name: 'Mei Tanaka', emails: [{ value: 'mei.tanaka@example.net', label: 'work' }] },
  { name: 'Tom Whitlock', phones: [{ value: '07700 900659', label: 'mobile' }] },
];

export default function addContactSamples(_services: Services, store: DataStore): Promise<void> {
  return store.database.runTransaction(async transaction => {
    for (const fields of CONTACTS) {
      await saveContact(transaction, { ...EMPTY_CONTACT, ...fields, id: generateId() });
    }
  });
}
