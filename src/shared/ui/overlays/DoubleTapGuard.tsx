import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

// Android's default limit for the interval between the two taps of a double tap.
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Intercepts every touch that starts within `DOUBLE_TAP_TIMEOUT_MS` of mounting. */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
