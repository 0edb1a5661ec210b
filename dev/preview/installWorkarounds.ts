import { TextInput } from 'react-native';

// A browser scrolls even a clipping view to show a focused field, which displaces an opening sheet.
function undoClippedScroll({ target }: Event): void {
  if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden')
    target.scrollTop = 0;
}

/** Corrects the differences between a browser and a phone that would break a bottom sheet. */
export function installWorkarounds(): void {
  // The bottom sheet's text input calls this method, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  document.addEventListener('scroll', undoClippedScroll, { capture: true });
}
