import { Platform } from 'react-native';
import { StoreUnavailableError, type Billing } from '../../shared/services';
import { getErrorText } from '../nativeError';
import type * as StoreBilling from './storeBilling';

/** Loads react-native-iap on first use, and reports every failure as `StoreUnavailableError`. */
async function callStore<T>(operation: (store: typeof StoreBilling) => Promise<T>): Promise<T> {
  try {
    return await operation(await import('./storeBilling'));
  } catch (error) {
    throw new StoreUnavailableError(getErrorText(error));
  }
}

export const billing: Billing = {
  acceptsTypedCode: Platform.OS === 'android',
  getPrice: () => callStore(store => store.getPrice()),
  getEntitlement: () => callStore(store => store.getEntitlement()),
  buy: () => callStore(store => store.buyLifetime()),
  restore: () => callStore(store => store.restoreLifetime()),
  redeem: code => callStore(store => store.redeemCode(code)),
};
