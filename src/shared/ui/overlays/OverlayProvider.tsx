import { PortalHost, PortalProvider } from '@gorhom/portal';
import noop from 'lodash-es/noop';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useReducer,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ToastOutlet, useToastLifecycle } from './ToastOutlet';

type OverlayEvent = 'opened' | 'closed';
type EventCounts = Record<OverlayEvent, number>;

const IsOverlayOpenContext = createContext(false);
const ReportEventContext = createContext<Dispatch<OverlayEvent>>(noop);

function countEvent(counts: EventCounts, event: OverlayEvent): EventCounts {
  return { ...counts, [event]: counts[event] + 1 };
}

export function useIsOverlayOpen(): boolean {
  return useContext(IsOverlayOpenContext);
}

/** Counts the calling component as an open overlay while it is mounted. */
export function useOverlayRegistration(): void {
  const reportEvent = useContext(ReportEventContext);
  useLayoutEffect(() => {
    reportEvent('opened');
    return () => reportEvent('closed');
  }, [reportEvent]);
}

/**
 * Draws sheets and dialogs above `children`. They are views, not native modals, because iOS
 * cannot present a picker or the share sheet while a native modal is closing.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [eventCounts, reportEvent] = useReducer(countEvent, { opened: 0, closed: 0 });
  const insets = useSafeAreaInsets();
  const isOverlayOpen = eventCounts.opened > eventCounts.closed;
  const eventCount = eventCounts.opened + eventCounts.closed;
  useToastLifecycle();
  return (
    <ReportEventContext value={reportEvent}>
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
          {/* Opening or closing an overlay puts a different control under the second tap. */}
          {eventCount > 0 && <DoubleTapGuard key={eventCount} />}
        </PortalProvider>
      </IsOverlayOpenContext>
    </ReportEventContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  toast: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
});
