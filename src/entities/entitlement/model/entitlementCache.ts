import { z } from 'zod';
import { formatLocalDate } from '../../../shared/lib';
import {
  StoreUnavailableError,
  type Entitlement,
  type SecureStorage,
  type Services,
} from '../../../shared/services';

const CACHE_KEY = 'entitlement';
// Both stores answer from a device cache, so an empty answer does not prove a refund.
const EMPTY_ANSWER_DAY_LIMIT = 3;

const cacheSchema = z.object({
  entitlement: z.object({
    lifetime: z.boolean(),
    source: z.enum(['purchase', 'restore', 'code']),
    since: z.string(),
  }),
  /** The days with an empty answer since the store last confirmed the purchase. */
  emptyAnswerDates: z.array(z.string()),
});

type EntitlementCache = z.infer<typeof cacheSchema>;

async function readCache(secureStorage: SecureStorage): Promise<EntitlementCache | null> {
  const cacheJson = await secureStorage.getItem(CACHE_KEY);
  return cacheJson === null ? null : cacheSchema.parse(JSON.parse(cacheJson));
}

function writeCache(secureStorage: SecureStorage, cache: EntitlementCache): Promise<void> {
  return secureStorage.setItem(CACHE_KEY, JSON.stringify(cache));
}

export async function readEntitlement(secureStorage: SecureStorage): Promise<Entitlement | null> {
  return (await readCache(secureStorage))?.entitlement ?? null;
}

export function saveEntitlement(
  secureStorage: SecureStorage,
  entitlement: Entitlement,
): Promise<void> {
  return writeCache(secureStorage, { entitlement, emptyAnswerDates: [] });
}

async function recordEmptyAnswer(secureStorage: SecureStorage, date: string): Promise<void> {
  const cache = await readCache(secureStorage);
  if (cache === null || cache.emptyAnswerDates.includes(date)) return;
  const emptyAnswerDates = [...cache.emptyAnswerDates, date];
  if (emptyAnswerDates.length >= EMPTY_ANSWER_DAY_LIMIT) await secureStorage.deleteItem(CACHE_KEY);
  else await writeCache(secureStorage, { ...cache, emptyAnswerDates });
}

async function recordConfirmation(
  secureStorage: SecureStorage,
  entitlement: Entitlement,
): Promise<void> {
  const cache = await readCache(secureStorage);
  // Overwriting a keychain item is not atomic on iOS, so an unchanged cache is left alone.
  if (cache?.emptyAnswerDates.length === 0) return;
  await saveEntitlement(secureStorage, cache?.entitlement ?? entitlement);
}

/** Updates the cache from the store. An unavailable store leaves the cache unchanged. */
export async function recheckEntitlement({
  billing,
  clock,
  secureStorage,
}: Pick<Services, 'billing' | 'clock' | 'secureStorage'>): Promise<void> {
  try {
    const answer = await billing.getEntitlement();
    if (answer === 'revoked') {
      await secureStorage.deleteItem(CACHE_KEY);
    } else if (answer === 'notFound') {
      await recordEmptyAnswer(secureStorage, formatLocalDate(clock.getTime()));
    } else {
      await recordConfirmation(secureStorage, answer);
    }
  } catch (error) {
    if (!(error instanceof StoreUnavailableError)) throw error;
  }
}
