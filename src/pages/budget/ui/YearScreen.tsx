import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { DateNavigator, EmptyState, IconButton, QueryContent, Screen } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import { useYearEntries } from '../model/budgetQueries';
import { formatMonthKey, getYearRange, listYearMonths } from '../model/months';
import { useCsvExport } from './useCsvExport';
import { YearContent } from './YearContent';

export default function YearScreen({ navigation, route }: ScreenProps<'BudgetYear'>): ReactNode {
  const { year } = route.params;
  const t = useTranslate(budgetLocales);
  const { clock } = useServices();
  const entriesQuery = useYearEntries(year);
  const exportCsv = useCsvExport();
  const range = getYearRange(year);

  function openMonth(): void {
    const currentMonth = formatMonthKey(clock.getTime());
    const month = listYearMonths(year).includes(currentMonth) ? currentMonth : range.firstMonth;
    navigation.popTo('Budget', { month });
  }

  return (
    <Screen
      title={t('yearTitle')}
      layout="fullBleed"
      actions={
        <IconButton
          icon="share"
          label={t('exportYear')}
          onPress={() => exportCsv({ range, nameSuffix: String(year) })}
        />
      }
      subheader={
        <DateNavigator
          unit="year"
          title={String(year)}
          onStep={offset => navigation.setParams({ year: year + offset })}
        />
      }
    >
      <QueryContent query={entriesQuery}>
        {entries =>
          entries.length === 0 ? (
            <EmptyState
              icon="interface-essential-calendar-date"
              message={t('yearEmpty', { year })}
              onAdd={openMonth}
            />
          ) : (
            <YearContent year={year} entries={entries} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
