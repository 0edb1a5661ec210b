import { createContext, useContext, useState, type ElementType, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { createStyleHook, radii, sizes, spacing, typography, useColors } from '../../theme';
import { MAX_FONT_SCALE, Text } from '../Text';
import { useIsLargeText } from '../useFontScale';

/** A sheet follows the keyboard only when its own input component has the focus. */
export const InputComponentContext = createContext<ElementType<TextInputProps>>(TextInput);

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  ref?: React.Ref<TextInput>;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Shows the `>` prompt of search and quick-entry fields. */
  hasPrompt?: boolean;
  /** A placeholder that must be read in full. At a large text size it wraps under the field. */
  hint?: string;
  /** A unit or file extension. */
  suffix?: string;
  /** A control at the end of the field. */
  accessory?: ReactNode;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
}

/** Returns the props that give any text input the theme's colours. */
export function useInputAppearance(): TextInputProps {
  const colors = useColors();
  return {
    placeholderTextColor: colors.secondaryText,
    cursorColor: colors.text,
    selectionColor: colors.decoration,
    keyboardAppearance: colors.isDark ? 'dark' : 'light',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
}

export function TextField({
  label,
  isLabelHidden = false,
  hasPrompt = false,
  hint,
  suffix,
  accessory,
  errorMessage,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const appearance = useInputAppearance();
  const Input = useContext(InputComponentContext);
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;

  return (
    <View style={[styles.root, style]}>
      {!isLabelHidden && (
        <Text variant="metadata" color="secondaryText" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
        {hasPrompt && (
          <Text color={isFocused ? 'text' : 'secondaryText'} aria-hidden style={styles.prompt}>
            {'>'}
          </Text>
        )}
        <Input
          {...appearance}
          placeholder={isLargeText ? undefined : hint}
          {...inputProps}
          aria-label={label}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {suffix !== undefined && (
          <Text color="secondaryText" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {accessory}
      </View>
      {isLargeText && hint !== undefined && !hasError && (
        <Text variant="metadata" color="secondaryText">
          {hint}
        </Text>
      )}
      {hasError && (
        <Text variant="metadata" color="danger" role="alert" aria-live="polite">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: sizes.border,
    borderColor: colors.fill,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  focusedBox: { borderColor: colors.text },
  invalidBox: { borderColor: colors.danger },
  prompt: { marginLeft: spacing.md, marginRight: -2 },
  input: {
    ...typography.body,
    // A line height moves single-line text off centre on iOS.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2 * sizes.border,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 2 * sizes.field,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  suffix: { marginRight: spacing.md },
}));
