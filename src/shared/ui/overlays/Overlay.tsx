import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { DataStoreContext } from '../../storage';
import { ThemeContext } from '../../theme';
import { useIsScreenFocused } from '../layout/useIsScreenFocused';
import { useBackHandler } from '../useBackHandler';
import { useOverlayRegistration } from './OverlayProvider';

interface OverlayProps {
  children: ReactNode;
  /** Called for Android's Back and VoiceOver's escape gesture. */
  onClose: () => void;
}

function OverlayPortal({ children, onClose }: OverlayProps): ReactNode {
  useOverlayRegistration();
  useBackHandler(true, onClose);
  useLayoutEffect(() => {
    // `dismiss` is queued and blurs whichever input has the focus by then, even an `autoFocus` child.
    if (KeyboardController.isVisible()) KeyboardController.dismiss();
  }, []);

  // The portal renders at the app's root, so contexts that a screen can override are passed on.
  const store = useContext(DataStoreContext);
  const palette = useContext(ThemeContext);
  const navigation = useContext(NavigationContext);
  return (
    <Portal>
      <DataStoreContext value={store}>
        <ThemeContext value={palette}>
          <NavigationContext value={navigation}>
            <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
              {children}
            </View>
          </NavigationContext>
        </ThemeContext>
      </DataStoreContext>
    </Portal>
  );
}

/** Covers the whole app while it is mounted and its screen is in front. */
export function Overlay(props: OverlayProps): ReactNode {
  return useIsScreenFocused() && <OverlayPortal {...props} />;
}
