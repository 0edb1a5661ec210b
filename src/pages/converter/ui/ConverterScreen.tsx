import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { formatDecimalText, parseNumberText } from '../../../shared/numbers';
import { useSetting } from '../../../shared/storage';
import { spacing } from '../../../shared/theme';
import { IconButton, Screen } from '../../../shared/ui';
import { useNumberClipboard } from '../../../widgets/number-entry';
import { converterLocales } from '../locales';
import { convertValue } from '../model/convertValue';
import { getUnitPair, selectionSetting, swapUnits } from '../model/unitSelection';
import { CategoryChips } from './CategoryChips';
import { ConversionPanel } from './ConversionPanel';
import { ConverterKeypad } from './ConverterKeypad';
import { OtherUnits } from './OtherUnits';
import { useConverterInput } from './useConverterInput';

// What the smallest screen has left above the keypad, whose keys must not move as a result grows.
const MIN_RESULTS_HEIGHT = 216;

export default function ConverterScreen(): ReactNode {
  const t = useTranslate(converterLocales);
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
      <View style={styles.results}>
        <ConversionPanel pair={pair} input={input} conversion={conversion} onSwap={handleSwap} />
        <OtherUnits pair={pair} inputText={input.inputText} />
      </View>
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

const styles = StyleSheet.create({
  results: { flex: 1, gap: spacing.md, minHeight: MIN_RESULTS_HEIGHT },
});
