import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { PixelText, Text, Touchable } from '../../../shared/ui';
import { InputLine, useSeparators } from '../../../widgets/number-entry';
import { calculatorLocales } from '../locales';
import { formatExpression, formatResult } from '../model/formatExpression';
import type { Calculator } from './useCalculator';

const RESULT_FONT_SIZE = 36;
const RESULT_HEIGHT = 46;
// A message must leave room for the scientific keypad on the smallest screen.
const MAX_MESSAGE_FONT_SCALE = 1.15;

interface CalculatorDisplayProps {
  calculator: Calculator;
  onResultPress: () => void;
}

export function CalculatorDisplay({
  calculator,
  onResultPress,
}: CalculatorDisplayProps): ReactNode {
  const t = useTranslate(calculatorLocales);
  const separators = useSeparators();
  const { tokens, evaluation, isSubmitted } = calculator;
  const expression = formatExpression(tokens, separators);
  const result = evaluation?.result ? formatResult(evaluation.result, separators) : '0';
  const isFinal = isSubmitted && evaluation?.result !== undefined;

  return (
    <View>
      <InputLine
        text={isFinal ? `${expression} =` : expression}
        accessibilityLabel={t('expression', { expression })}
        isActive={!isFinal}
      />
      {evaluation?.failure ? (
        <View style={styles.result}>
          <Text
            variant="smallStrong"
            color={isSubmitted ? 'danger' : 'secondaryText'}
            align="right"
            role="alert"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}
          >
            {t(`failure.${evaluation.failure}`)}
          </Text>
        </View>
      ) : (
        <Touchable
          label={t('result', { result })}
          aria-live="polite"
          onPress={onResultPress}
          style={styles.result}
        >
          <PixelText size={RESULT_FONT_SIZE} align="right">
            {result}
          </PixelText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { marginTop: spacing.xs, minHeight: RESULT_HEIGHT, justifyContent: 'center' },
});
