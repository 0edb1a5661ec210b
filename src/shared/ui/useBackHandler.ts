import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsScreenFocused } from './layout/useIsScreenFocused';

/** While `isActive`, Android's Back calls `onBack` instead of leaving the screen. */
export function useBackHandler(isActive: boolean, onBack: () => void): void {
  const isFocused = useIsScreenFocused();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive || !isFocused || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, isFocused]);
}
