import { StackActions, useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useVaultSession } from '../../../entities/vault';
import { useAppNavigation } from '../../../shared/navigation';
import { PinEntryScreen, type PinScreenProps } from './PinEntryScreen';
import { useBiometricUnlock } from './useBiometricUnlock';
import { usePinCheck } from './usePinCheck';

const lockedRouteKeys = new Set<string>();

/** Closes this route if the one below is locked too, so that Back leaves the tool in one step. */
function useSingleLockedRoute(): void {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  useEffect(() => {
    lockedRouteKeys.add(key);
    const { key: stackKey, routes } = navigation.getState();
    const routeIndex = routes.findIndex(route => route.key === key);
    if (routeIndex > 0 && lockedRouteKeys.has(routes[routeIndex - 1].key)) {
      navigation.dispatch({ ...StackActions.pop(), source: key, target: stackKey });
    }
    return () => {
      lockedRouteKeys.delete(key);
    };
  }, [key, navigation]);
}

interface UnlockScreenProps extends PinScreenProps {
  promptsForBiometrics: boolean;
}

export function UnlockScreen({
  promptsForBiometrics,
  ...screenProps
}: UnlockScreenProps): ReactNode {
  useSingleLockedRoute();
  const isFocused = useIsFocused();
  const { entryProps, showError } = usePinCheck(useVaultSession().unlockVault);
  const biometricKey = useBiometricUnlock(promptsForBiometrics && isFocused, showError);
  return <PinEntryScreen {...screenProps} {...entryProps} extraKey={biometricKey} />;
}
