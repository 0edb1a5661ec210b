import { useMemo } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { useSetting } from '../../../shared/storage';
import { usePlayHaptic, useToast } from '../../../shared/ui';
import { useDraftSetting } from '../../../widgets/number-entry';
import { calculatorLocales } from '../locales';
import { angleUnitSetting, draftSetting } from '../model/calculatorSettings';
import {
  appendKey,
  appendOperand,
  isContinuationKey,
  isWithinLimits,
  removeLastKey,
} from '../model/editExpression';
import {
  evaluateExpression,
  previewExpression,
  type Evaluation,
} from '../model/evaluateExpression';
import { useAddHistoryEntry } from '../model/historyQueries';
import type { Calculation } from '../model/historyRepository';
import { closeGroups, hasAngleFunction, type AngleUnit, type Token } from '../model/tokens';

export interface Calculator {
  tokens: Token[];
  /** True from a press of "=" until the next edit. */
  isSubmitted: boolean;
  /** Null while there is nothing to evaluate. */
  evaluation: Evaluation | null;
  angleUnit: AngleUnit;
  toggleAngleUnit: () => void;
  typeKey: (key: string) => void;
  deleteLastKey: () => void;
  clearInput: () => void;
  insertOperand: (operand: Token[]) => void;
  restoreCalculation: (calculation: Calculation) => void;
  submitExpression: () => void;
}

export function useCalculator(): Calculator {
  const t = useTranslate(calculatorLocales);
  const { showToast } = useToast();
  const playHaptic = usePlayHaptic();
  const [{ tokens, isSubmitted }, setDraft] = useDraftSetting(draftSetting);
  const [angleUnit, setAngleUnit] = useSetting(angleUnitSetting);
  const { mutate: addHistoryEntry } = useAddHistoryEntry();

  const evaluation = useMemo(
    () => (isSubmitted ? evaluateExpression : previewExpression)(tokens, angleUnit),
    [angleUnit, isSubmitted, tokens],
  );
  const finalResult = isSubmitted ? evaluation?.result : undefined;

  function changeTokens(nextTokens: Token[]): void {
    if (isWithinLimits(nextTokens)) setDraft({ tokens: nextTokens, isSubmitted: false });
    else showToast({ message: t('tooLong'), tone: 'error' });
  }

  function typeKey(key: string): void {
    if (finalResult) changeTokens(appendKey(isContinuationKey(key) ? [finalResult] : [], key));
    else changeTokens(appendKey(tokens, key));
  }

  function submitExpression(): void {
    if (isSubmitted || tokens.length === 0) return;
    const { result } = evaluateExpression(tokens, angleUnit);
    const submittedTokens = result ? closeGroups(tokens) : tokens;
    setDraft({ tokens: submittedTokens, isSubmitted: true });
    if (result) addHistoryEntry({ tokens: submittedTokens, angleUnit, result });
    else playHaptic('warning');
  }

  return {
    tokens,
    isSubmitted,
    evaluation,
    angleUnit,
    typeKey,
    submitExpression,
    deleteLastKey: () => changeTokens(finalResult ? tokens : removeLastKey(tokens)),
    clearInput: () => changeTokens([]),
    insertOperand: operand => changeTokens(appendOperand(finalResult ? [] : tokens, operand)),
    toggleAngleUnit() {
      setAngleUnit(angleUnit === 'degrees' ? 'radians' : 'degrees');
      if (hasAngleFunction(tokens)) changeTokens(tokens);
    },
    restoreCalculation(calculation) {
      if (hasAngleFunction(calculation.tokens)) setAngleUnit(calculation.angleUnit);
      changeTokens(calculation.tokens);
    },
  };
}
