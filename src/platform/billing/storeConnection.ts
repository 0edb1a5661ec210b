import {
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'react-native-iap';
import { STORE_TIMEOUT_MS } from '../../shared/services';
import { acknowledgePurchase, isLifetimePurchase, isPaid, PRODUCT_ID } from './lifetimeProduct';

interface PaymentRequest {
  resolve(purchase: Purchase): void;
  reject(error: unknown): void;
}

let latestPaymentRequest: PaymentRequest | null = null;
let hasListeners = false;

/** The listeners are permanent, because a pending payment can complete at any time. */
function addListenersOnce(): void {
  if (hasListeners) return;
  purchaseUpdatedListener(purchase => {
    if (!isLifetimePurchase(purchase)) return;
    if (isPaid(purchase)) acknowledgePurchase(purchase);
    latestPaymentRequest?.resolve(purchase);
  });
  purchaseErrorListener(error => latestPaymentRequest?.reject(error));
  hasListeners = true;
}

async function connectToStore(): Promise<void> {
  addListenersOnce();
  // False means that purchases are restricted on this iPhone.
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

/**
 * Connects and runs `query`, both within one `STORE_TIMEOUT_MS`. It connects on every call, because
 * Google Play can drop the connection without an event.
 */
export function queryStore<T>(query: () => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Store query exceeded the timeout of ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    connectToStore()
      .then(query)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/** Needs a prior `queryStore`. The outcome arrives through the listeners, and has no timeout. */
export function showPaymentSheet(): Promise<Purchase> {
  return new Promise((resolve, reject) => {
    latestPaymentRequest = { resolve, reject };
    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
    }).catch(reject);
  });
}
