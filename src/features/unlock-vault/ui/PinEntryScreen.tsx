import range from 'lodash-es/range';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PIN_LENGTH } from '../../../entities/vault';
import { useTranslate } from '../../../shared/i18n';
import { createStyleHook, sizes, spacing } from '../../../shared/theme';
import {
  Icon,
  Keypad,
  Screen,
  Text,
  useIsLargeText,
  type IconName,
  type KeypadKey,
} from '../../../shared/ui';
import { unlockVaultLocales } from '../locales';

const DIGIT_ROWS = ['123', '456', '789'];
// Below this window height, in text-scaled points, the icon and the keys are smaller.
const MIN_REGULAR_HEIGHT = 720;

export interface PinScreenProps {
  title: string;
  icon?: IconName;
  footer?: ReactNode;
}

interface PinEntryScreenProps extends PinScreenProps {
  prompt: string;
  hint?: string;
  /** Replaces `hint` until the next digit is entered. */
  errorMessage?: string;
  isBusy: boolean;
  isDisabled?: boolean;
  /** Fills the keypad's bottom-left cell. */
  extraKey?: KeypadKey;
  /** Called when the last digit is entered. */
  onSubmit: (pin: string) => void;
  onBack?: () => void;
}

function PinIndicator({ digitCount }: { digitCount: number }): ReactNode {
  const t = useTranslate(unlockVaultLocales);
  const styles = useStyles();
  const label = t('digitCount', { entered: digitCount, total: PIN_LENGTH });
  return (
    <View accessible role="img" aria-label={label} aria-live="polite" style={styles.indicator}>
      {range(PIN_LENGTH).map(index => (
        <View key={index} style={[styles.digit, index < digitCount && styles.enteredDigit]} />
      ))}
    </View>
  );
}

export function PinEntryScreen({
  icon = 'business-products-safe',
  prompt,
  hint,
  errorMessage,
  isBusy,
  isDisabled = false,
  extraKey,
  onSubmit,
  footer,
  ...screenProps
}: PinEntryScreenProps): ReactNode {
  const t = useTranslate(unlockVaultLocales);
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [digits, setDigits] = useState('');
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const hasError = errorMessage !== undefined && digits === '' && !isBusy;
  const statusMessage = isBusy ? t('working') : hint;

  function enterDigit(digit: string): void {
    if (isBusy) return;
    const pin = digits + digit;
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onSubmit(pin);
  }

  function buildDigitKey(digit: string): KeypadKey {
    return { label: digit, isDisabled, onPress: () => enterDigit(digit) };
  }

  const deleteKey: KeypadKey = {
    label: t('deleteDigit'),
    icon: 'delete',
    tone: 'strong',
    isDisabled,
    onPress: () => setDigits(digits.slice(0, -1)),
    onLongPress: () => setDigits(''),
  };

  // In the footer, the keys stay in place while a long message scrolls above them.
  const controls = (
    <>
      <Keypad
        rows={[
          ...DIGIT_ROWS.map(row => [...row].map(buildDigitKey)),
          [extraKey ?? null, buildDigitKey('0'), deleteKey],
        ]}
        style={[styles.keypad, isCompact && styles.compactKeypad]}
      />
      {footer}
    </>
  );

  return (
    <Screen {...screenProps} footer={controls} toastPosition="top">
      <View style={[styles.summary, isCompact && styles.compactSummary]}>
        {!isLargeText && <Icon name={icon} size={isCompact ? 48 : 96} />}
        <Text align="center" aria-live="polite">
          {prompt}
        </Text>
        <PinIndicator digitCount={isBusy ? PIN_LENGTH : digits.length} />
        <View style={styles.status}>
          <Text
            variant="small"
            color={hasError ? 'danger' : 'secondaryText'}
            role={hasError ? 'alert' : undefined}
            align="center"
          >
            {hasError ? errorMessage : statusMessage}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingTop: spacing.xxl,
  },
  compactSummary: { gap: spacing.md, paddingTop: 0 },
  indicator: { flexDirection: 'row', gap: spacing.md },
  digit: { width: 18, height: 18, borderWidth: sizes.border, borderColor: colors.text },
  enteredDigit: { backgroundColor: colors.text },
  // Two lines are reserved, so that a message does not move the indicator.
  status: { minHeight: 38, width: '100%', maxWidth: 300 },
  keypad: { flexShrink: 0, marginHorizontal: spacing.lg },
  compactKeypad: { height: 4 * sizes.row + 3 * spacing.sm },
}));
