import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../imaging/types';

/** Returns a view's size, 0 × 0 until it has been measured, and the view's `onLayout` handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A screen that another one covers can report no size. Its content keeps the last one.
    if (width > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
}
