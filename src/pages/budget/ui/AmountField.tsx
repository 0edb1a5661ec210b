import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { createStyleHook, radii, sizes, spacing, typography } from '../../../shared/theme';
import { Text, useFontScale, useInputAppearance } from '../../../shared/ui';
import type { AmountDraft } from './useAmountDraft';

const MIN_CHARACTER_COUNT = 10;
const CHARACTER_WIDTH = 9;
// The padding, the border and room for the caret.
const FRAME_WIDTH = 2 * (spacing.md + sizes.border) + spacing.xs;

/**
 * The input holds the amount without grouping, so that editing a digit leaves no stray separator.
 * The grouped amount covers it until it has the focus: swapping its text would clear the selection.
 */
export function AmountField({ label, draft }: { label: string; draft: AmountDraft }): ReactNode {
  const styles = useStyles();
  const appearance = useInputAppearance();
  const fontScale = useFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = draft.errorMessage !== null;
  const characterCount = Math.max((draft.savedText ?? draft.text).length, MIN_CHARACTER_COUNT);
  const width = characterCount * CHARACTER_WIDTH * fontScale + FRAME_WIDTH;

  // A focused input that unmounts sends no blur event.
  const saveDraft = useEffectEvent(draft.saveDraft);
  useEffect(
    () => () => {
      saveDraft();
    },
    [],
  );

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focusedBox,
        isInvalid && styles.invalidBox,
        { width },
      ]}
    >
      <TextInput
        {...appearance}
        aria-label={label}
        accessibilityHint={draft.errorMessage ?? undefined}
        value={draft.text}
        placeholder={draft.placeholder}
        inputMode="decimal"
        enterKeyHint="done"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={draft.changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          draft.saveDraft();
        }}
        style={[styles.input, isInvalid && styles.invalidInput]}
      />
      {!isFocused && draft.savedText !== null && (
        <View aria-hidden style={styles.overlay}>
          <Text align="right" numberOfLines={1} adjustsFontSizeToFit>
            {draft.savedText}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  box: {
    maxWidth: '100%',
    borderWidth: sizes.border,
    borderColor: colors.fill,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  focusedBox: { borderColor: colors.text },
  invalidBox: { borderColor: colors.danger },
  input: {
    ...typography.body,
    // A line height moves single-line text off centre on iOS.
    lineHeight: undefined,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    textAlign: 'right',
    color: colors.text,
  },
  invalidInput: { color: colors.danger },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
    pointerEvents: 'none',
  },
}));
