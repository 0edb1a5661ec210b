import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyleHook, radii, sizes, spacing, typography } from '../../../../shared/theme';
import { Text, useFontScale, useInputAppearance, useIsLargeText } from '../../../../shared/ui';
import type { NumberDraft } from './useNumberDraft';

const MAX_TEXT_LENGTH = 12;
// JetBrains Mono's advance width at the metadata size.
const AFFIX_CHARACTER_WIDTH = 7.2;
// A larger affix would take the room of a digit.
const MAX_AFFIX_FONT_SCALE = 1.3;

interface NumberCellProps extends NumberDraft, Pick<TextInputProps, 'inputMode'> {
  label: string;
  /** At the default text size. */
  width: number;
  /** Of a long value. At a large text size, cells share their line's spare width by it. */
  characterCount: number;
  prefix?: string;
  suffix?: string;
}

/** A compact number field. Its input covers the prefix and the suffix, so all of it takes a tap. */
export function NumberCell({
  label,
  width,
  characterCount,
  prefix = '',
  suffix = '',
  isInvalid,
  onFocus,
  ...inputProps
}: NumberCellProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeText();
  const scale = useFontScale();
  const affixScale = Math.min(scale, MAX_AFFIX_FONT_SCALE);
  const getPadding = (affix: string): number =>
    affix === '' ? 0 : spacing.sm + affix.length * AFFIX_CHARACTER_WIDTH * affixScale;

  return (
    <View
      style={[
        styles.root,
        isLargeText ? { width, flexGrow: characterCount } : { width: width * scale },
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      <View aria-hidden style={styles.affixes}>
        {[prefix, suffix].map((affix, index) => (
          <Text
            key={index}
            variant="metadata"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_AFFIX_FONT_SCALE}
          >
            {affix}
          </Text>
        ))}
      </View>
      <TextInput
        {...useInputAppearance()}
        {...inputProps}
        aria-label={label}
        maxLength={MAX_TEXT_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        onFocus={() => {
          setIsFocused(true);
          onFocus();
        }}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { paddingLeft: getPadding(prefix), paddingRight: getPadding(suffix) },
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    borderWidth: sizes.border,
    borderColor: colors.fill,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  affixes: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  input: {
    ...typography.rowTitle,
    // A line height moves single-line text off centre on iOS.
    lineHeight: undefined,
    position: 'relative',
    minHeight: sizes.touchTarget - 2 * sizes.border,
    paddingVertical: spacing.xs,
    textAlign: 'center',
    color: colors.text,
  },
}));
