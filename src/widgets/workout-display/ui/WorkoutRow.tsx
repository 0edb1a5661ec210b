import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON_BY_KIND, type WorkoutSummary } from '../../../entities/workout';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { parseLocalDate } from '../../../shared/lib';
import { useAppNavigation } from '../../../shared/navigation';
import {
  AdaptiveRow,
  ClampedText,
  Icon,
  Text,
  TouchableRow,
  useIsLargeText,
} from '../../../shared/ui';
import { displayLocales } from '../locales';
import { useWorkoutFormatter } from './useWorkoutFormatter';

/** Returns the main figure of `workout`, and a second one. */
function useFigures(workout: WorkoutSummary): [string, string] {
  const t = useTranslate(displayLocales);
  const formatter = useWorkoutFormatter();
  const { kind } = workout;
  if (kind === 'strength') {
    const volume = `${formatter.formatWeight(workout.volumeKg, 0)} ${formatter.weightLabel}`;
    return [t('setCount', { count: workout.setCount }), volume];
  }
  const rate = `${formatter.formatRate(kind, workout)} ${formatter.getRateLabel(kind)}`;
  return [formatter.formatDistanceWithUnit(workout.distanceMeters), rate];
}

interface RowFiguresProps {
  mainFigure: string;
  secondFigure: string;
}

function RowFigures({ mainFigure, secondFigure }: RowFiguresProps): ReactNode {
  const isLargeText = useIsLargeText();
  const align = isLargeText ? 'left' : 'right';
  return (
    <View style={!isLargeText && styles.figures}>
      <Text variant="button" align={align}>
        {mainFigure}
      </Text>
      <Text variant="metadata" color="secondaryText" align={align}>
        {secondFigure}
      </Text>
    </View>
  );
}

export function WorkoutRow({ workout }: { workout: WorkoutSummary }): ReactNode {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatter();
  const { formatTotalTime, getName } = useWorkoutFormatter();
  const name = getName(workout);
  const [mainFigure, secondFigure] = useFigures(workout);
  const day = formatDate(parseLocalDate(workout.date), 'dayMonthShort');
  const detail = `${day} · ${formatTotalTime(workout.durationMs)}`;

  return (
    <TouchableRow
      label={[name, detail, mainFigure, secondFigure].join(', ')}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
      style={styles.root}
    >
      <Icon name={ICON_BY_KIND[workout.kind]} size={32} />
      <AdaptiveRow
        style={styles.description}
        trailingContent={<RowFigures mainFigure={mainFigure} secondFigure={secondFigure} />}
      >
        <ClampedText variant="rowTitle" numberOfLines={2}>
          {name}
        </ClampedText>
        <Text variant="metadata" color="secondaryText">
          {detail}
        </Text>
      </AdaptiveRow>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  root: { alignItems: 'center' },
  description: { flex: 1 },
  figures: { maxWidth: '40%' },
});
