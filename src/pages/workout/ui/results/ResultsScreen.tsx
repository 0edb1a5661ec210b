import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkouts, type WorkoutFilter } from '../../../../entities/workout';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { parseLocalDate } from '../../../../shared/lib';
import { spacing } from '../../../../shared/theme';
import { MessageState, PagedList, QueryContent, Screen } from '../../../../shared/ui';
import { TotalsRow, WorkoutRow } from '../../../../widgets/workout-display';
import { workoutLocales } from '../../locales';
import { useTotals } from '../../model/queries';
import { KindFilter } from '../KindFilter';
import { PersonalBests } from './PersonalBests';

function ResultsSummary({ filter }: { filter: WorkoutFilter }): ReactNode {
  return (
    <View style={styles.summary}>
      <QueryContent query={useTotals(filter)}>
        {totals => <TotalsRow totals={totals} filter={filter} />}
      </QueryContent>
      <PersonalBests filter={filter} />
    </View>
  );
}

export default function ResultsScreen(): ReactNode {
  const t = useTranslate(workoutLocales);
  const { formatDate } = useFormatter();
  const [filter, setFilter] = useState<WorkoutFilter>('all');
  return (
    <Screen
      title={t('results')}
      layout="fullBleed"
      subheader={<KindFilter filter={filter} onChange={setFilter} />}
    >
      <PagedList
        query={useWorkouts(filter)}
        emptyState={
          <MessageState icon="interface-essential-trophy" message={t(`resultsEmpty.${filter}`)} />
        }
        ListHeaderComponent={<ResultsSummary filter={filter} />}
        getKey={({ id }) => id}
        getGroupTitle={({ date }) => formatDate(parseLocalDate(date), 'monthYear')}
        renderItem={workout => <WorkoutRow workout={workout} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.lg, paddingVertical: spacing.md } });
