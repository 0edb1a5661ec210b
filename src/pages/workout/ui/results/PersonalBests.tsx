import uniqBy from 'lodash-es/uniqBy';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { useAppNavigation } from '../../../../shared/navigation';
import { sizes, spacing } from '../../../../shared/theme';
import {
  AdaptiveRow,
  Icon,
  ListSheet,
  Panel,
  Text,
  TextButton,
  Touchable,
} from '../../../../shared/ui';
import { useWorkoutFormatter } from '../../../../widgets/workout-display';
import { workoutLocales } from '../../locales';
import type { PersonalBest } from '../../model/personalBests';
import { useExerciseName } from '../../model/queries';
import { useFormatSet } from '../useFormatSet';

const COLLAPSED_BEST_COUNT = 3;

function useBestText(best: PersonalBest): { title: string; value: string } {
  const t = useTranslate(workoutLocales);
  const formatter = useWorkoutFormatter();
  const formatSet = useFormatSet();
  const getExerciseName = useExerciseName();
  if (best.kind === 'strength') {
    return { title: getExerciseName(best.exerciseId), value: formatSet(best) };
  }
  const value =
    best.type === 'distance'
      ? formatter.formatDistanceWithUnit(best.distanceMeters)
      : `${formatter.formatRate(best.kind, best)} ${formatter.getRateLabel(best.kind)}`;
  return { title: t(`best.${best.type}.${best.kind}`), value };
}

function BestRow({ best }: { best: PersonalBest }): ReactNode {
  const navigation = useAppNavigation();
  const { title, value } = useBestText(best);
  return (
    <Touchable
      label={`${title}, ${value}`}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: best.workoutId })}
      style={styles.row}
    >
      <AdaptiveRow trailingContent={<Text variant="button">{value}</Text>}>
        <Text>{title}</Text>
      </AdaptiveRow>
    </Touchable>
  );
}

export function PersonalBests({ bests }: { bests: PersonalBest[] }): ReactNode {
  const t = useTranslate(workoutLocales);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (bests.length === 0) return null;

  // Each kind gets a row before any kind gets a second one.
  const collapsedBests = uniqBy([...uniqBy(bests, 'kind'), ...bests], 'id').slice(
    0,
    COLLAPSED_BEST_COUNT,
  );
  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <Icon name="trophy" color="secondaryText" />
        <Text variant="sectionLabel" color="secondaryText" role="heading" style={styles.title}>
          {t('personalBests')}
        </Text>
      </View>
      {collapsedBests.map(best => (
        <BestRow key={best.id} best={best} />
      ))}
      {bests.length > COLLAPSED_BEST_COUNT && (
        <TextButton
          label={t('showAllBests', { total: bests.length })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ListSheet
          title={t('personalBests')}
          role="group"
          items={bests}
          renderItem={best => <BestRow best={best} />}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingVertical: 6 },
  title: { flexShrink: 1 },
});
