import { createContext, useContext, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { useIsScreenTopmost } from './useIsScreenTopmost';

/** The height of the screen's footer, which rises with the keyboard. */
export const FooterHeightContext = createContext(0);

/** Keeps the focused field above the keyboard and the footer. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      {...props}
      enabled={useIsScreenTopmost()}
      bottomOffset={useContext(FooterHeightContext) + spacing.xxl}
      keyboardDismissMode="none"
      keyboardShouldPersistTaps="handled"
    />
  );
}
