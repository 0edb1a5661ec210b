import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { DateNavigator, EmptyState, IconButton, QueryContent, Screen } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import { useYearEntries } from '../model/budgetQueries';
import { getYearRange } from '../model/months';
import { useCsvExport } from './useCsvExport';
import { YearContent } from './YearContent';

export default function YearScreen({ navigation, route }: ScreenProps<'BudgetYear'>): ReactNode {
  const { year } = route.params;
  const t = useTranslate(budgetLocales);
  const entriesQuery = useYearEntries(year);
  const exportCsv = useCsvExport();
  const range = getYearRange(year);

  return (
    <Screen
      title={t('yearTitle')}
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
              onAdd={() => navigation.popTo('Budget', { month: range.firstMonth })}
            />
          ) : (
            <YearContent year={year} entries={entries} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
