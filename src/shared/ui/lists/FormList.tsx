import type { ComponentProps, ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes } from '../../theme';
import { VirtualList } from './VirtualList';

function FormScrollView(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      {...props}
      // Leaves room for the field's error message.
      bottomOffset={sizes.row}
      keyboardDismissMode="none"
    />
  );
}

/**
 * A `VirtualList` that keeps the focused field above the keyboard, for a `Screen` whose layout is
 * 'formList'. Rows are recycled, so keep typed text outside them, and give each field a `key`.
 */
export function FormList<Item>(props: ComponentProps<typeof VirtualList<Item>>): ReactNode {
  return <VirtualList {...props} renderScrollComponent={FormScrollView} />;
}
