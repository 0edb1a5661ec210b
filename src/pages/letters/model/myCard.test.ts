import fc from 'fast-check';
import { createLetterParty, scanCard } from '../../../../dev/testing/letterParties';
import { addScannedCard } from './addScannedCard';
import { formatCardPayload, formatFingerprint, parseCardPayload } from './cardPayload';
import { listCorrespondents, renameCorrespondent } from './correspondentRepository';
import { SecretKeyUnavailableError } from './letterErrors';
import { loadMyCard, replaceMyCard } from './myCard';

const PUBLIC_KEY = 'fzqRwgtu1FgAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAE=';

let ada;

beforeEach(async () => {
  ada = await createLetterParty('Ada');
});

describe('my card', () => {
  it('is the same on each load', async () => {
    expect(await loadMyCard(ada)).toEqual(ada.card);
  });

  it('is created once by concurrent callers', async () => {
    await ada.database.execute('DELETE FROM letter_card');
    const [firstCard, secondCard] = await Promise.all([loadMyCard(ada), loadMyCard(ada)]);
    expect(secondCard).toEqual(firstCard);
  });

  it('is not regenerated when its secret key is missing', async () => {
    await ada.services.secureStorage.deleteAllItems();
    await expect(loadMyCard(ada)).rejects.toThrow(SecretKeyUnavailableError);
  });

  it('is unchanged after a keychain failure', async () => {
    jest.spyOn(ada.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keystore'));
    await expect(loadMyCard(ada)).rejects.toThrow(SecretKeyUnavailableError);
    expect(await loadMyCard(ada)).toEqual(ada.card);
  });

  it('keeps only its label when it is replaced', async () => {
    await replaceMyCard(ada);
    const { label, publicKey } = await loadMyCard(ada);
    expect(label).toBe('Ada');
    expect(publicKey).not.toBe(ada.card.publicKey);
  });

  it('leaves the secret key out of its payload', () => {
    expect(formatCardPayload(ada.card)).toBe(`{"v":1,"label":"Ada","pk":"${ada.card.publicKey}"}`);
  });

  it('has the first eight bytes of its key as its fingerprint', () => {
    expect(formatFingerprint(PUBLIC_KEY)).toBe('7F3A 91C2 0B6E D458');
  });
});

describe('a scanned card', () => {
  it.each([
    ['https://example.com', 'malformed'],
    ['{"v":1,"label":"Bo"}', 'malformed'],
    ['{"v":1,"label":"Bo","pk":"AAAA"}', 'malformed'],
    [`{"v":1,"label":" ","pk":"${PUBLIC_KEY}"}`, 'malformed'],
    [`{"v":1,"label":"Bo","pk":"${'A'.repeat(43)}="}`, 'malformed'],
    [`{"v":2,"label":"Bo","pk":"${PUBLIC_KEY}"}`, 'newerVersion'],
  ])('%s is refused as %s', async (payload, expectedReason) => {
    expect(await addScannedCard(ada, payload)).toBe(expectedReason);
    expect(await listCorrespondents(ada.database)).toEqual([]);
  });

  it('is refused if it is our own', async () => {
    expect(await scanCard(ada, ada)).toBe('ownCard');
  });

  it('keeps its given name when it is scanned again', async () => {
    const payload = formatCardPayload({ label: 'My phone', publicKey: PUBLIC_KEY });
    await addScannedCard(ada, payload);
    const [{ id }] = await listCorrespondents(ada.database);
    await renameCorrespondent(ada.database, id, 'Bo');
    await addScannedCard(ada, payload);
    expect(await listCorrespondents(ada.database)).toMatchObject([{ id, label: 'Bo' }]);
  });

  it('is malformed for arbitrary text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), payload => {
        expect(parseCardPayload(payload)).toBe('malformed');
      }),
      { seed: 20270108 },
    );
  });
});
