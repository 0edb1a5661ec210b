import { fromBase64 } from '@exodus/bytes/base64.js';
import type { PublicKeyBox } from '../../../shared/services';
import { parseCardPayload } from './cardPayload';
import { saveCorrespondent } from './correspondentRepository';
import { retryFailedLetters } from './importLetter';
import type { Card, MyCard } from './letter';
import type { LettersContext } from './lettersContext';
import { loadMyCard } from './myCard';

export type ScanRefusal = 'malformed' | 'newerVersion' | 'ownCard';

/** libsodium refuses to seal for a low-order point, such as a key of all zeros. */
async function canSealFor(
  publicKeyBox: PublicKeyBox,
  myCard: MyCard,
  card: Card,
): Promise<boolean> {
  const [attempt] = await Promise.allSettled([
    publicKeyBox.sealMessage(
      Uint8Array.of(0),
      fromBase64(card.publicKey),
      fromBase64(myCard.secretKey),
    ),
  ]);
  return attempt.status === 'fulfilled';
}

/** Saves the card in a QR `payload` as a correspondent, and opens its letters that had failed. */
export async function addScannedCard(
  context: LettersContext,
  payload: string,
): Promise<Card | ScanRefusal> {
  const { services, database } = context;
  const card = parseCardPayload(payload);
  if (typeof card === 'string') return card;
  const myCard = await loadMyCard(context);
  if (card.publicKey === myCard.publicKey) return 'ownCard';
  if (!(await canSealFor(services.publicKeyBox, myCard, card))) return 'malformed';
  await saveCorrespondent(database, card, services.clock.getTime());
  await retryFailedLetters(context, myCard);
  return card;
}
