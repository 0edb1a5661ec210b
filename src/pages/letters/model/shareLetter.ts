import { lightFormat } from 'date-fns/lightFormat';
import { getTranslate } from '../../../shared/i18n';
import { buildFileName, generateId } from '../../../shared/lib';
import { createTemporaryDirectory } from '../../../shared/storage';
import { lettersLocales } from '../locales';
import type { Correspondent, LetterDraft, LetterMessage } from './letter';
import { sealLetterFile } from './letterFile';
import { saveLetter } from './letterRepository';
import type { LettersContext } from './lettersContext';
import { loadMyCard } from './myCard';

/** The name travels outside the seal, so it names neither party. */
function buildLetterFileName(sentAt: number): string {
  const t = getTranslate(lettersLocales);
  return buildFileName(`${t('letter')} ${lightFormat(sentAt, 'yyyy-MM-dd HHmmss')}`, '.letter');
}

/** Seals `message` and opens the share sheet. Resolves with false if the user dismisses it. */
export async function shareMessage(
  context: LettersContext,
  recipient: Correspondent,
  message: LetterMessage,
): Promise<boolean> {
  const { fileSystem, publicKeyBox, sharing } = context.services;
  const myCard = await loadMyCard(context);
  const bytes = await sealLetterFile(publicKeyBox, myCard, recipient.publicKey, message);
  const directory = await createTemporaryDirectory(fileSystem);
  const path = `${directory}/${buildLetterFileName(message.sentAt)}`;
  await fileSystem.writeFile(path, bytes);
  return sharing.shareFiles([path]);
}

/** Like `shareMessage`, and stores `draft` as sealed unless the user dismisses the share sheet. */
export async function shareDraft(
  context: LettersContext,
  recipient: Correspondent,
  { id, body }: LetterDraft,
): Promise<boolean> {
  // Each attempt has its own id, or the recipient would take an edited draft for a duplicate.
  const message = { id: generateId(), sentAt: context.services.clock.getTime(), body };
  if (!(await shareMessage(context, recipient, message))) return false;
  await saveLetter(context.database, {
    id,
    correspondentId: recipient.id,
    messageId: message.id,
    direction: 'out',
    state: 'sealed',
    sentAt: message.sentAt,
    body,
  });
  return true;
}
