import { millisecondsInMinute } from 'date-fns/constants';
import sumBy from 'lodash-es/sumBy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePomodoroRounds } from '../../../entities/timer';
import { useTranslate } from '../../../shared/i18n';
import { createStyleHook, spacing } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { pomodoroLocales } from '../locales';

interface TodayRoundsProps {
  dayStartTime: number;
  phaseIndex: number;
}

export function TodayRounds({ dayStartTime, phaseIndex }: TodayRoundsProps): ReactNode {
  const t = useTranslate(pomodoroLocales);
  const styles = useStyles();
  const { data: rounds } = usePomodoroRounds(dayStartTime, phaseIndex);
  if (!rounds) return <View style={styles.root} />;

  const minutes = sumBy(rounds, 'durationMs') / millisecondsInMinute;
  return (
    <View style={styles.root}>
      {rounds.map(round => (
        <View key={round.endedAt} style={styles.block} />
      ))}
      <Text variant="metadata" color="secondaryText" align="center" style={styles.summary}>
        {rounds.length === 0
          ? t('noRoundsToday')
          : t('roundsToday', { count: rounds.length, minutes })}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: spacing.gutter,
  },
  block: { width: 10, height: 10, backgroundColor: colors.text },
  summary: { maxWidth: '100%', paddingHorizontal: spacing.xs },
}));
