import upperFirst from 'lodash-es/upperFirst';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Workout } from '../../../../entities/workout';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { parseLocalDate } from '../../../../shared/lib';
import { spacing } from '../../../../shared/theme';
import { Section, Text } from '../../../../shared/ui';
import { workoutLocales } from '../../locales';

/** The date of `workout`, then `children`, then its note. */
export function DetailHeader({
  workout,
  children,
}: PropsWithChildren<{ workout: Workout }>): ReactNode {
  const t = useTranslate(workoutLocales);
  const { formatDate, formatTime } = useFormatter();
  const day = upperFirst(formatDate(parseLocalDate(workout.date), 'full'));
  return (
    <View style={styles.root}>
      <Text variant="small" color="secondaryText">
        {`${day} [${formatTime(workout.startedAt)}]`}
      </Text>
      {children}
      {workout.note !== '' && (
        <Section title={t('note')}>
          <Text selectable>{workout.note}</Text>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
