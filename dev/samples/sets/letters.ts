import { toBase64 } from '@exodus/bytes/base64.js';
import { subHours } from 'date-fns/subHours';
import {
  listCorrespondents,
  saveCorrespondent,
} from '../../../src/pages/letters/model/correspondentRepository';
import { saveFailedLetter, saveLetter } from '../../../src/pages/letters/model/letterRepository';
import { generateId } from '../../../src/shared/lib';
import type { Services } from '../../../src/shared/services';
import type { DataStore } from '../../../src/shared/storage';

const LETTERS = [
  {
    label: 'Amara',
    state: 'opened',
    ageHours: 1,
    body: 'The ferry was late, so I wrote this on the harbour wall.\n\nI have said yes to the job. It starts in March, and the flat has a spare room with your name on it. Please keep it to yourself until I have told my parents.\n\nBring the good coffee.\n\nAmara',
  },
  {
    label: 'Jonas Lindqvist',
    state: 'opened',
    ageHours: 26,
    body: 'The cabin is ours for the second week of February. The key is under the blue pot.',
  },
  {
    label: 'Grandma',
    state: 'opened',
    ageHours: 500,
    body: 'Here is the ginger cake at last. The secret is a spoonful of marmalade.',
  },
  { label: 'Amara', state: 'draft', ageHours: 0, body: 'What news! Of course I will visit, and' },
  {
    label: 'Jonas Lindqvist',
    state: 'sealed',
    ageHours: 22,
    body: 'Count me in. I will take the early train and bring the snowshoes.',
  },
  {
    label: 'Grandma',
    state: 'sealed',
    ageHours: 470,
    body: 'I baked it twice this week. Nobody has guessed the marmalade.',
  },
] as const;

const UNREADABLE_FILE = { v: 1, from: '', nonce: '', box: '' };

export default async function addLetterSamples(
  { clock, publicKeyBox }: Services,
  { database }: DataStore,
): Promise<void> {
  const getPastTime = (ageHours: number): number => subHours(clock.getTime(), ageHours).getTime();
  for (const label of new Set(LETTERS.map(letter => letter.label))) {
    const publicKey = toBase64((await publicKeyBox.generateKeyPair()).publicKey);
    await saveCorrespondent(database, { label, publicKey }, getPastTime(900));
  }

  const correspondents = await listCorrespondents(database);
  for (const { label, state, ageHours, body } of LETTERS) {
    await saveLetter(database, {
      id: generateId(),
      correspondentId: correspondents.find(person => person.label === label)?.id ?? null,
      messageId: state === 'draft' ? null : generateId(),
      direction: state === 'opened' ? 'in' : 'out',
      state,
      sentAt: getPastTime(ageHours),
      body,
    });
  }
  await saveFailedLetter(database, JSON.stringify(UNREADABLE_FILE), getPastTime(600));
}
