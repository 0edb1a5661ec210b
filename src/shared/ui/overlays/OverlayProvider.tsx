import { PortalHost, PortalProvider } from '@gorhom/portal';
import noop from 'lodash-es/noop';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { ToastOutlet, useToastLifecycle } from './ToastOutlet';

const IsOverlayOpenContext = createContext(false);
const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

export function useIsOverlayOpen(): boolean {
  return useContext(IsOverlayOpenContext);
}

/** Counts the calling component as an open overlay while it is mounted. */
export function useOverlayRegistration(): void {
  const setOverlayCount = useContext(SetOverlayCountContext);
  useLayoutEffect(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);
}

/**
 * Draws sheets and dialogs above `children`. They are views, not native modals, because iOS
 * cannot present a picker or the share sheet while a native modal is closing.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  const insets = useSafeAreaInsets();
  const isOverlayOpen = overlayCount > 0;
  useToastLifecycle();
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <IsOverlayOpenContext value={isOverlayOpen}>
        <PortalProvider shouldAddRootHost={false}>
          <View aria-hidden={isOverlayOpen} collapsable={false} style={styles.content}>
            {children}
          </View>
          <PortalHost name="root" />
          {isOverlayOpen && (
            <View style={[styles.toast, { top: insets.top + spacing.sm }]}>
              <ToastOutlet />
            </View>
          )}
        </PortalProvider>
      </IsOverlayOpenContext>
    </SetOverlayCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  toast: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
});
