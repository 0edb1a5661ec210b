import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sumDurationsMs, type Phase } from '../../../../entities/timer';
import { useTranslate } from '../../../../shared/i18n';
import { formatDuration } from '../../../../shared/lib';
import { createStyleHook, spacing } from '../../../../shared/theme';
import { Panel, PixelText, Text } from '../../../../shared/ui';
import { timeLocales } from '../../locales';

// With more phases, the gaps would leave the bars no width.
const MAX_SPACED_PHASE_COUNT = 50;

/** The session's length, over one bar for each phase: tall for work, and low for rest. */
export function IntervalSummary({ phases }: { phases: Phase[] }): ReactNode {
  const t = useTranslate(timeLocales);
  const styles = useStyles();
  const totalTime = formatDuration(sumDurationsMs(phases) / 1000, 2);
  return (
    <Panel accessible aria-label={`${t('totalTime')} ${totalTime}`} style={styles.root}>
      <Text variant="sectionLabel" color="secondaryText">
        {t('totalTime')}
      </Text>
      <PixelText size={32}>{totalTime}</PixelText>
      <View style={[styles.chart, phases.length <= MAX_SPACED_PHASE_COUNT && styles.spacedChart]}>
        {phases.map(({ type, durationMs }, index) => (
          <View
            key={index}
            style={[type === 'work' ? styles.workBar : styles.restBar, { flex: durationMs / 1000 }]}
          />
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flexGrow: 1, maxHeight: 156, gap: spacing.xs },
  chart: { flexGrow: 1, flexDirection: 'row', minHeight: spacing.xl, marginTop: spacing.xs },
  spacedChart: { gap: 2 },
  workBar: { backgroundColor: colors.text },
  restBar: { alignSelf: 'flex-end', height: 10, backgroundColor: colors.decoration },
}));
