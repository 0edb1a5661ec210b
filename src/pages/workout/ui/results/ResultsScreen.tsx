import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkouts, type WorkoutFilter } from '../../../../entities/workout';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { parseLocalDate } from '../../../../shared/lib';
import { spacing } from '../../../../shared/theme';
import { LoadingState, MessageState, PagedList, QueryContent, Screen } from '../../../../shared/ui';
import { TotalsRow, WorkoutRow } from '../../../../widgets/workout-display';
import { workoutLocales } from '../../locales';
import { usePersonalBests, useTotals } from '../../model/queries';
import { KindFilter } from '../KindFilter';
import { PersonalBests } from './PersonalBests';

function ResultList({ filter }: { filter: WorkoutFilter }): ReactNode {
  const t = useTranslate(workoutLocales);
  const { formatDate } = useFormatter();
  const workoutsQuery = useWorkouts(filter);
  const totalsQuery = useTotals(filter);
  const bestsQuery = usePersonalBests();
  // A summary that loaded after the rows would push them down.
  if (totalsQuery.isPending || bestsQuery.isPending) return <LoadingState />;

  const summary = (
    <View style={styles.summary}>
      <QueryContent query={totalsQuery}>
        {totals => <TotalsRow totals={totals} filter={filter} />}
      </QueryContent>
      <QueryContent query={bestsQuery}>
        {bests => (
          <PersonalBests bests={bests.filter(({ kind }) => filter === 'all' || kind === filter)} />
        )}
      </QueryContent>
    </View>
  );

  return (
    <PagedList
      query={workoutsQuery}
      emptyState={
        <MessageState icon="interface-essential-trophy" message={t(`resultsEmpty.${filter}`)} />
      }
      ListHeaderComponent={summary}
      getKey={({ id }) => id}
      getGroupTitle={({ date }) => formatDate(parseLocalDate(date), 'monthYear')}
      renderItem={workout => <WorkoutRow workout={workout} />}
    />
  );
}

export default function ResultsScreen(): ReactNode {
  const t = useTranslate(workoutLocales);
  const [filter, setFilter] = useState<WorkoutFilter>('all');
  return (
    <Screen
      title={t('results')}
      layout="fullBleed"
      subheader={<KindFilter filter={filter} onChange={setFilter} />}
    >
      <ResultList filter={filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.lg, paddingVertical: spacing.md } });
