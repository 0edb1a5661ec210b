import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import {
  ActionSheet,
  DateNavigator,
  IconButton,
  QueryContent,
  Screen,
  type SheetAction,
} from '../../../shared/ui';
import { budgetLocales } from '../locales';
import { useBudgetMonth } from '../model/budgetQueries';
import {
  ALL_MONTHS,
  formatMonthKey,
  getMonthRange,
  parseMonthKey,
  shiftMonth,
} from '../model/months';
import { MonthContent } from './MonthContent';
import { useCsvExport } from './useCsvExport';
import { useMoneyFormatter } from './useMoneyFormatter';

export default function MonthScreen({ navigation, route }: ScreenProps<'Budget'>): ReactNode {
  const t = useTranslate(budgetLocales);
  const tCommon = useTranslate(commonLocales);
  const { clock } = useServices();
  const { formatDate } = useFormatter();
  const { currencyCode } = useMoneyFormatter();
  const exportCsv = useCsvExport();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const getCurrentMonth = (): string => formatMonthKey(clock.getTime());
  const [initialMonth] = useState(getCurrentMonth);
  const month = route.params?.month ?? initialMonth;
  const monthQuery = useBudgetMonth(month);

  function openYear(): void {
    // Ends editing, which saves the amount that is being typed.
    Keyboard.dismiss();
    navigation.navigate('BudgetYear', { year: parseMonthKey(month).getFullYear() });
  }

  const menuActions: SheetAction[] = [
    {
      icon: 'calendar',
      label: t('thisMonth'),
      onPress: () => navigation.setParams({ month: getCurrentMonth() }),
    },
    {
      icon: 'coins',
      label: t('currencySetting', { code: currencyCode }),
      onPress: () => navigation.navigate('BudgetCurrency'),
    },
    {
      icon: 'share',
      label: t('exportMonth'),
      onPress: () => exportCsv({ range: getMonthRange(month), nameSuffix: month }),
    },
    { icon: 'archive', label: t('exportAll'), onPress: () => exportCsv({ range: ALL_MONTHS }) },
  ];

  return (
    <Screen
      title={t('title')}
      layout="formList"
      actions={
        <>
          <IconButton icon="chart-bar" label={t('yearOverview')} onPress={openYear} />
          <IconButton
            icon="more-vertical"
            label={tCommon('more')}
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }
      subheader={
        <DateNavigator
          unit="month"
          title={formatDate(parseMonthKey(month), 'monthYear')}
          onStep={offset => navigation.setParams({ month: shiftMonth(month, offset) })}
          onTitlePress={openYear}
        />
      }
    >
      <QueryContent query={monthQuery}>
        {budgetMonth => <MonthContent key={month} month={month} {...budgetMonth} />}
      </QueryContent>
      {isMenuOpen && (
        <ActionSheet
          title={t('title')}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
