import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import { sizes, spacing } from '../../../shared/theme';
import {
  Button,
  Chip,
  MessageState,
  PagedList,
  Screen,
  Text,
  Touchable,
  useBackHandler,
  useConfirm,
} from '../../../shared/ui';
import { useSeparators } from '../../../widgets/number-entry';
import { calculatorLocales } from '../locales';
import { formatExpression, formatResult } from '../model/formatExpression';
import { useClearHistory, useHistory } from '../model/historyQueries';
import type { HistoryEntry } from '../model/historyRepository';
import { hasAngleFunction } from '../model/tokens';
import type { Calculator } from './useCalculator';

interface HistoryListProps {
  calculator: Calculator;
  onClose: () => void;
}

function HistoryRow({
  entry,
  calculator,
  onClose,
}: HistoryListProps & { entry: HistoryEntry }): ReactNode {
  const t = useTranslate(calculatorLocales);
  const separators = useSeparators();
  const angleSuffix = hasAngleFunction(entry.tokens) ? ` [${t(`angle.${entry.angleUnit}`)}]` : '';
  const expression = formatExpression(entry.tokens, separators) + angleSuffix;
  const result = formatResult(entry.result, separators);

  return (
    <View style={styles.row}>
      <Touchable
        label={t('editExpression', { expression })}
        style={styles.expression}
        onPress={() => {
          calculator.restoreCalculation(entry);
          onClose();
        }}
      >
        <Text>{expression}</Text>
      </Touchable>
      <Chip
        label={`= ${result}`}
        accessibilityLabel={t('insertResult', { result })}
        onPress={() => {
          calculator.insertOperand([entry.result]);
          onClose();
        }}
      />
    </View>
  );
}

function ClearHistoryButton(): ReactNode {
  const t = useTranslate(calculatorLocales);
  const tCommon = useTranslate(commonLocales);
  const confirm = useConfirm();
  const { mutate: clearHistory } = useClearHistory();

  async function confirmClear(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('clearHistoryTitle'),
      message: t('clearHistoryMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) clearHistory();
  }

  return (
    <Button variant="secondary" icon="trash" label={t('clearHistory')} onPress={confirmClear} />
  );
}

export function HistoryList(props: HistoryListProps): ReactNode {
  const t = useTranslate(calculatorLocales);
  const { formatDateGroup } = useFormatter();
  const history = useHistory();
  useBackHandler(true, props.onClose);

  return (
    <Screen
      title={t('history')}
      layout="fullBleed"
      backButton="close"
      onBack={props.onClose}
      footer={Boolean(history.data?.length) && <ClearHistoryButton />}
    >
      <PagedList
        query={history}
        getKey={entry => String(entry.id)}
        getGroupTitle={entry => formatDateGroup(entry.createdAt)}
        renderItem={entry => <HistoryRow {...props} entry={entry} />}
        emptyState={
          <MessageState icon="money-payments-accounting-calculator" message={t('historyEmpty')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
  expression: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
});
