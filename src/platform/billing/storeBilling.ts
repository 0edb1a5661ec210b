import { Platform } from 'react-native';
import { ErrorCode, restorePurchases, type Purchase } from 'react-native-iap';
import type { Entitlement } from '../../shared/services';
import { getErrorCode } from '../nativeError';
import {
  acknowledgePurchase,
  fetchPrice,
  isPaid,
  isRefunded,
  listPurchases,
} from './lifetimeProduct';
import { showRedemptionScreen } from './showRedemptionScreen';
import { queryStore, showPaymentSheet } from './storeConnection';

type PurchaseResult = Entitlement | 'cancelled' | 'pending';

function createEntitlement(purchase: Purchase, source: Entitlement['source']): Entitlement {
  return { lifetime: true, source, since: new Date(purchase.transactionDate).toISOString() };
}

export function getPrice(): Promise<string> {
  return queryStore(fetchPrice);
}

export function getEntitlement(): Promise<Entitlement | 'notFound' | 'revoked'> {
  return queryStore(async () => {
    const purchase = (await listPurchases()).find(isPaid);
    if (purchase) {
      acknowledgePurchase(purchase);
      return createEntitlement(purchase, 'restore');
    }
    if (await isRefunded()) return 'revoked';
    // Purchases come from a device cache, so an empty list counts only if the store is reachable.
    await fetchPrice();
    return 'notFound';
  });
}

async function findEntitlement(): Promise<Entitlement | null> {
  const result = await getEntitlement();
  return result === 'notFound' || result === 'revoked' ? null : result;
}

async function mapPurchaseError(error: unknown): Promise<PurchaseResult> {
  const code = getErrorCode(error);
  if (code === ErrorCode.UserCancelled) return 'cancelled';
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
  if (code === ErrorCode.AlreadyOwned || code === ErrorCode.DuplicatePurchase) {
    const entitlement = await findEntitlement();
    if (entitlement) return entitlement;
    // Google Play also reports a purchase that still awaits payment as owned.
    const purchases = await queryStore(listPurchases);
    if (purchases.some(purchase => purchase.purchaseState === 'pending')) return 'pending';
  }
  throw error;
}

export async function buyLifetime(): Promise<PurchaseResult> {
  // The library suppresses a repeated iOS transaction, so an owner's request might never settle.
  const existingEntitlement = await findEntitlement();
  if (existingEntitlement) return existingEntitlement;
  try {
    const purchase = await showPaymentSheet();
    return isPaid(purchase) ? createEntitlement(purchase, 'purchase') : 'pending';
  } catch (error) {
    return mapPurchaseError(error);
  }
}

export async function restoreLifetime(): Promise<Entitlement | 'notFound' | 'cancelled'> {
  const entitlement = await findEntitlement();
  // On Android, `restorePurchases` would only repeat that query.
  if (entitlement || Platform.OS !== 'ios') return entitlement ?? 'notFound';
  try {
    // No timeout applies, because this shows a sign-in prompt.
    await restorePurchases();
  } catch (error) {
    if (getErrorCode(error) === ErrorCode.UserCancelled) return 'cancelled';
    throw error;
  }
  return (await findEntitlement()) ?? 'notFound';
}

export async function redeemCode(code: string): Promise<Entitlement | 'invalid'> {
  const existingEntitlement = await findEntitlement();
  if (existingEntitlement) return existingEntitlement;
  await showRedemptionScreen(code);
  const entitlement = await findEntitlement();
  return entitlement ? { ...entitlement, source: 'code' } : 'invalid';
}
