import {
  fetchProducts,
  finishTransaction,
  getAllTransactionsIOS,
  getAvailablePurchases,
  type Purchase,
} from 'react-native-iap';

export const PRODUCT_ID = 'app.holdall.lifetime';

export function isLifetimePurchase(purchase: Purchase): boolean {
  return purchase.productId === PRODUCT_ID;
}

function isRevoked(purchase: Purchase): boolean {
  return 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
}

export function isPaid(purchase: Purchase): boolean {
  return purchase.purchaseState === 'purchased' && !isRevoked(purchase);
}

/** Rejects unless the store returns the product, so it also shows that the store is reachable. */
export async function fetchPrice(): Promise<string> {
  const products = await fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' });
  const price = products?.find(product => product.id === PRODUCT_ID)?.displayPrice;
  if (!price) throw new Error(`fetchProducts returned no price for sku ${PRODUCT_ID}`);
  return price;
}

export async function listPurchases(): Promise<Purchase[]> {
  return (await getAvailablePurchases()).filter(isLifetimePurchase);
}

/** Always false on Android, where a refunded purchase is merely absent. */
export async function isRefunded(): Promise<boolean> {
  const transactions = (await getAllTransactionsIOS()).filter(isLifetimePurchase);
  return transactions.length > 0 && transactions.every(isRevoked);
}

/**
 * Google Play refunds a purchase that is not acknowledged within 3 days. A failure must not delay
 * or deny what the user paid for, so it is only logged, and the next query repeats the attempt.
 */
export function acknowledgePurchase(purchase: Purchase): void {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  finishTransaction({ purchase, isConsumable: false }).catch((error: unknown) =>
    console.warn(`finishTransaction failed for productId ${purchase.productId}`, error),
  );
}
