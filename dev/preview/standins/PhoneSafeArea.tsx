import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const NOTCH_INSETS = { top: 49, bottom: 26, left: 0, right: 0 };
const PLAIN_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_NOTCH_SCREEN_HEIGHT = 700;

/** Gives the app a phone's safe area, and draws the status bar and home indicator over it. */
export function PhoneSafeArea({ children }: PropsWithChildren): ReactNode {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height >= MIN_NOTCH_SCREEN_HEIGHT ? NOTCH_INSETS : PLAIN_INSETS;
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <div aria-hidden className="status-bar" style={{ top: insets.top / 2 }} />
      {insets.bottom > 0 && <div className="home-indicator" />}
    </SafeAreaFrameContext>
  );
}
