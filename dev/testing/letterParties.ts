import { addScannedCard } from '../../src/pages/letters/model/addScannedCard';
import { formatCardPayload } from '../../src/pages/letters/model/cardPayload';
import type { MyCard } from '../../src/pages/letters/model/letter';
import type { LettersContext } from '../../src/pages/letters/model/lettersContext';
import { loadMyCard, renameMyCard } from '../../src/pages/letters/model/myCard';
import { getStorage } from '../../src/shared/storage';
import { createTestDevice, type TestDevice } from './testDevice';

/** A phone with its own storage, keychain and letter card. */
interface LetterParty extends LettersContext {
  services: TestDevice;
  card: MyCard;
}

export async function createLetterParty(label: string): Promise<LetterParty> {
  const services = createTestDevice();
  const { generation, mainStore } = await getStorage({ ...services });
  const context = { services, generation, database: mainStore.database };
  const card = await loadMyCard(context);
  await renameMyCard(context.database, label);
  return { ...context, card: { ...card, label } };
}

export function scanCard(
  scanner: LetterParty,
  owner: LetterParty,
): ReturnType<typeof addScannedCard> {
  return addScannedCard(scanner, formatCardPayload(owner.card));
}
