import { useIsOverlayOpen } from '../overlays/OverlayProvider';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Returns true if no other screen, sheet or dialog covers the calling screen. */
export function useIsScreenTopmost(): boolean {
  const isOverlayOpen = useIsOverlayOpen();
  return useIsScreenFocused() && !isOverlayOpen;
}
