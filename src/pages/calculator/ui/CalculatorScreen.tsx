import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useSetting } from '../../../shared/storage';
import {
  ActionSheet,
  IconButton,
  Screen,
  SegmentedControl,
  useIsLargeText,
  type SheetAction,
} from '../../../shared/ui';
import { useNumberClipboard } from '../../../widgets/number-entry';
import { calculatorLocales } from '../locales';
import { CALCULATOR_MODES, modeSetting } from '../model/calculatorSettings';
import { formatExpression, roundResult } from '../model/formatExpression';
import { tokenizeText } from '../model/tokenizeText';
import { CalculatorDisplay } from './CalculatorDisplay';
import { CalculatorKeypad } from './CalculatorKeypad';
import { HistoryList } from './HistoryList';
import { RecentCalculations } from './RecentCalculations';
import { useCalculator } from './useCalculator';

// At large text, a shorter screen needs the mode control's space for the scientific keypad.
const MIN_HEIGHT_WITH_LARGE_MODE_CONTROL = 700;

export default function CalculatorScreen(): ReactNode {
  const t = useTranslate(calculatorLocales);
  const tCommon = useTranslate(commonLocales);
  const calculator = useCalculator();
  const [mode, setMode] = useSetting(modeSetting);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { copyNumber, pasteText, ambiguitySheet } = useNumberClipboard({
    parseText: tokenizeText,
    formatValue: formatExpression,
    invalidMessage: t('pasteInvalid'),
    onPaste: calculator.insertOperand,
  });
  const { height } = useWindowDimensions();
  const isModeInMenu = useIsLargeText() && height < MIN_HEIGHT_WITH_LARGE_MODE_CONTROL;
  const openMenu = (): void => setIsMenuOpen(true);

  function listMenuActions(): SheetAction[] {
    const result = calculator.evaluation?.result;
    const otherMode = mode === 'standard' ? 'scientific' : 'standard';
    const actions: SheetAction[] = [];
    if (result) {
      const copyResult = (): void => copyNumber(roundResult(result));
      actions.push({ icon: 'copy', label: t('copyResult'), onPress: copyResult });
    }
    actions.push({ icon: 'clipboard', label: t('paste'), onPress: pasteText });
    if (isModeInMenu) {
      actions.push({
        icon: 'repeat',
        label: t(`mode.${otherMode}`),
        onPress: () => setMode(otherMode),
      });
    }
    return actions;
  }

  if (isHistoryOpen) {
    return <HistoryList calculator={calculator} onClose={() => setIsHistoryOpen(false)} />;
  }

  return (
    <Screen
      title={t('title')}
      layout="fixed"
      toastPosition="top"
      actions={
        <>
          <IconButton icon="clock" label={t('history')} onPress={() => setIsHistoryOpen(true)} />
          <IconButton icon="more-vertical" label={tCommon('more')} onPress={openMenu} />
        </>
      }
      subheader={
        !isModeInMenu && (
          <SegmentedControl
            label={t('mode')}
            values={CALCULATOR_MODES}
            selectedValue={mode}
            getLabel={value => t(`mode.${value}`)}
            onChange={setMode}
          />
        )
      }
    >
      <RecentCalculations calculator={calculator} />
      <CalculatorDisplay calculator={calculator} onResultPress={openMenu} />
      <CalculatorKeypad calculator={calculator} isScientific={mode === 'scientific'} />
      {isMenuOpen && (
        <ActionSheet
          title={t('title')}
          actions={listMenuActions()}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {ambiguitySheet}
    </Screen>
  );
}
