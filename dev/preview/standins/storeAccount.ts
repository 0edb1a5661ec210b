import type { FakeStoreAccount } from '../../billing.fake';
import { previewSettings } from '../previewSettings';

export const storeAccount: FakeStoreAccount = {
  get outcome() {
    return previewSettings.getState().storeOutcome;
  },
  get purchasedAt() {
    return previewSettings.getState().purchasedAt;
  },
  set purchasedAt(purchasedAt) {
    previewSettings.setState({ purchasedAt });
  },
};
