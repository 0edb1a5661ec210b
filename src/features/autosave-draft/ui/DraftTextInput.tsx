import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyleHook, sizes, typography } from '../../../shared/theme';
import { useInputAppearance } from '../../../shared/ui';

/** Plain text that fills the rest of a scrolling `Screen`, and grows with its content. */
export function DraftTextInput(props: Omit<TextInputProps, 'style'>): ReactNode {
  const styles = useStyles();
  const appearance = useInputAppearance();
  return (
    <TextInput {...appearance} {...props} multiline scrollEnabled={false} style={styles.input} />
  );
}

const useStyles = createStyleHook(colors => ({
  input: {
    ...typography.editor,
    flexGrow: 1,
    flexShrink: 0,
    minHeight: 2 * sizes.field,
    padding: 0,
    color: colors.text,
    textAlignVertical: 'top',
  },
}));
