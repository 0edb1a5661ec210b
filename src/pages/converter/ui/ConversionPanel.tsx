import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { formatDecimalText } from '../../../shared/numbers';
import { createStyleHook, radii, sizes, spacing } from '../../../shared/theme';
import { Icon, IconButton, Panel, PixelText, Text, Touchable } from '../../../shared/ui';
import { InputLine, useSeparators } from '../../../widgets/number-entry';
import { converterLocales } from '../locales';
import type { Conversion } from '../model/convertValue';
import type { PairSide, UnitPair } from '../model/unit';
import type { ConverterInput } from './useConverterInput';

const RESULT_FONT_SIZE = 24;
// A result that would be smaller beside its unit moves to a line of its own.
const MIN_RESULT_FONT_SIZE = 16;
// A shorter screen needs the row for the other units. The keypad has a swap key too.
const MIN_HEIGHT_WITH_SWAP_BUTTON = 700;
// The panel shares a screen that does not scroll with the keypad.
const MAX_PANEL_FONT_SCALE = 1.3;
// Fits a word of 18 characters, and leaves the rest of its row to the typed value.
const MAX_SOURCE_BUTTON_WIDTH = 176;

function UnitButton({ pair, side }: { pair: UnitPair; side: PairSide }): ReactNode {
  const t = useTranslate(converterLocales);
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const unit = t(`unit.${pair[side].id}`);
  return (
    <Touchable
      label={t(`unitButton.${side}`, { unit })}
      onPress={() => navigate('ConverterUnits', { side })}
      style={[styles.unitButton, side === 'source' && styles.sourceButton]}
    >
      <Text variant="chip" maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE} style={styles.unitName}>
        {unit}
      </Text>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

function ConversionResult({ conversion }: { conversion: Conversion }): ReactNode {
  const t = useTranslate(converterLocales);
  const styles = useStyles();
  const separators = useSeparators();
  if (conversion.failure) {
    return (
      <Text
        variant="small"
        color="danger"
        align="right"
        role="alert"
        maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
        style={styles.failure}
      >
        {t(`failure.${conversion.failure}`)}
      </Text>
    );
  }
  const result = formatDecimalText(conversion.decimalText, separators);
  return (
    <PixelText
      size={RESULT_FONT_SIZE}
      align="right"
      aria-label={t('result', { result })}
      aria-live="polite"
      style={[styles.value, { flexBasis: result.length * MIN_RESULT_FONT_SIZE }]}
    >
      {result}
    </PixelText>
  );
}

interface ConversionPanelProps {
  pair: UnitPair;
  input: ConverterInput;
  conversion: Conversion;
  onSwap: () => void;
}

export function ConversionPanel({
  pair,
  input,
  conversion,
  onSwap,
}: ConversionPanelProps): ReactNode {
  const t = useTranslate(converterLocales);
  const styles = useStyles();
  const value = formatDecimalText(input.inputText, useSeparators());
  const swapLabel = t('swapPair', {
    source: t(`unit.${pair.source.id}`),
    target: t(`unit.${pair.target.id}`),
  });
  const hasSwapButton = useWindowDimensions().height >= MIN_HEIGHT_WITH_SWAP_BUTTON;
  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <UnitButton pair={pair} side="source" />
        <InputLine
          text={value}
          accessibilityLabel={t('value', { value })}
          isActive={input.isEditing}
          style={styles.value}
        />
      </View>
      {hasSwapButton && (
        <IconButton icon="sort-vertical" variant="filled" label={swapLabel} onPress={onSwap} />
      )}
      <View style={styles.row}>
        <UnitButton pair={pair} side="target" />
        <ConversionResult conversion={conversion} />
      </View>
    </Panel>
  );
}

const useStyles = createStyleHook(colors => ({
  panel: { gap: spacing.xs, padding: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  unitButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  sourceButton: { maxWidth: MAX_SOURCE_BUTTON_WIDTH },
  unitName: { flexShrink: 1 },
  value: { flex: 1 },
  failure: { flex: 1, minWidth: '40%' },
}));
