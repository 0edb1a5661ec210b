import { AppState, Linking, Platform } from 'react-native';
import { ErrorCode, openRedeemOfferCode } from 'react-native-iap';
import { getErrorCode } from '../nativeError';

const PLAY_REDEEM_URL = 'https://play.google.com/redeem';
// The opening call can resolve before the store's screen has taken the foreground.
const SCREEN_TRANSITION_MS = 1500;

function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

async function showAppStoreSheet(): Promise<void> {
  try {
    await openRedeemOfferCode();
  } catch (error) {
    // From iOS 27 the call either returns a purchase or rejects, so a dismissal is a rejection.
    if (getErrorCode(error) !== ErrorCode.UserCancelled) throw error;
  }
}

/** Opens the store's own code screen, and resolves when the user returns. iOS ignores `code`. */
export async function showRedemptionScreen(code: string): Promise<void> {
  if (Platform.OS === 'ios') await showAppStoreSheet();
  else await Linking.openURL(`${PLAY_REDEEM_URL}?code=${encodeURIComponent(code)}`);
  await new Promise<void>(resolve => setTimeout(resolve, SCREEN_TRANSITION_MS));
  await waitUntilActive();
}
