import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { formatDecimalText, parseNumberText } from '../../../shared/numbers';
import { useSetting } from '../../../shared/storage';
import { createStyleHook, spacing } from '../../../shared/theme';
import { IconButton, Screen, useFontScale, useIsLargeText } from '../../../shared/ui';
import { useNumberClipboard } from '../../../widgets/number-entry';
import { converterLocales } from '../locales';
import { convertValue } from '../model/convertValue';
import { getUnitPair, selectionSetting, swapUnits } from '../model/unitSelection';
import { CategoryChips } from './CategoryChips';
import { ConversionPanel } from './ConversionPanel';
import { ConverterKeypad } from './ConverterKeypad';
import { OtherUnits } from './OtherUnits';
import { useConverterInput } from './useConverterInput';

// What the smallest screen has left above the smallest keypad, at the default text size.
const MIN_RESULTS_HEIGHT = 216;
// What the category chips take from that height at twice the text size.
const CHIP_HEIGHT_INCREASE = 12;

export default function ConverterScreen(): ReactNode {
  const t = useTranslate(converterLocales);
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const minHeight = MIN_RESULTS_HEIGHT - CHIP_HEIGHT_INCREASE * Math.max(0, useFontScale() - 1);
  const [selection, setSelection] = useSetting(selectionSetting);
  const input = useConverterInput(selection.categoryId);
  const { copyNumber, pasteText, ambiguitySheet } = useNumberClipboard({
    parseText: parseNumberText,
    formatValue: formatDecimalText,
    invalidMessage: t('pasteInvalid'),
    onPaste: input.replaceInput,
  });
  const pair = getUnitPair(selection);
  const conversion = convertValue(input.inputText, pair);
  const handleSwap = (): void => setSelection(swapUnits(selection));

  function copyResult(): void {
    if (!conversion.failure) copyNumber(conversion.decimalText);
  }

  return (
    <Screen
      title={t('title')}
      layout="fixed"
      toastPosition="top"
      actions={<IconButton icon="clipboard" label={t('paste')} onPress={pasteText} />}
      subheader={
        <CategoryChips
          selectedId={selection.categoryId}
          onChange={categoryId => setSelection({ ...selection, categoryId })}
        />
      }
    >
      <ScrollView
        key={pair.categoryId}
        // At large text, a fixed panel would leave less than one row for the other units.
        stickyHeaderIndices={isLargeText ? undefined : [0]}
        persistentScrollbar
        style={[styles.results, { minHeight }]}
      >
        <View style={styles.panel}>
          <ConversionPanel pair={pair} input={input} conversion={conversion} onSwap={handleSwap} />
        </View>
        <OtherUnits pair={pair} inputText={input.inputText} />
      </ScrollView>
      <ConverterKeypad
        input={input}
        hasResult={!conversion.failure}
        onSwap={handleSwap}
        onCopy={copyResult}
      />
      {ambiguitySheet}
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  results: { flex: 1, marginHorizontal: -spacing.gutter },
  panel: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
}));
