import range from 'lodash-es/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTranslate } from '../../../../shared/i18n';
import { DAYS_PER_WEEK } from '../../../../shared/lib';
import { spacing, useColors } from '../../../../shared/theme';
import { Text } from '../../../../shared/ui';
import { periodLocales } from '../../locales';
import type { SymptomPattern } from '../../model/pattern';

const STRIP_HEIGHT = 24;
const CELL_WIDTH_RATIO = 0.84;
const MIN_OPACITY = 0.07;
const LEGEND_FREQUENCIES = [0, 1 / 3, 2 / 3, 1];
const MAX_TICK_COUNT = 7;
const TICK_WIDTH = 32;
const MAX_TICK_FONT_SCALE = 1.5;

function FrequencyStrip({
  frequencies,
  height,
}: {
  frequencies: number[];
  height: number;
}): ReactNode {
  const colors = useColors();
  const width = frequencies.length - 1 + CELL_WIDTH_RATIO;
  return (
    <Svg width="100%" height={height} viewBox={`0 0 ${width} 1`} preserveAspectRatio="none">
      {frequencies.map((frequency, index) => (
        <Rect
          key={index}
          x={index}
          width={CELL_WIDTH_RATIO}
          height={1}
          fill={colors.text}
          fillOpacity={MIN_OPACITY + (1 - MIN_OPACITY) * frequency}
        />
      ))}
    </Svg>
  );
}

function DayAxis({ dayCount }: { dayCount: number }): ReactNode {
  const stepDays = DAYS_PER_WEEK * Math.ceil(dayCount / DAYS_PER_WEEK / MAX_TICK_COUNT);
  return (
    <View aria-hidden style={styles.axis}>
      {[1, ...range(stepDays, dayCount + 1, stepDays)].map(day => (
        <Text
          key={day}
          variant="metadata"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={MAX_TICK_FONT_SCALE}
          style={[styles.tick, { left: `${(100 * (day - 0.5)) / dayCount}%` }]}
        >
          {day}
        </Text>
      ))}
    </View>
  );
}

function SymptomRow({ symptom, frequencies, peak }: SymptomPattern): ReactNode {
  const t = useTranslate(periodLocales);
  const name = t(`symptom.${symptom}`);
  const days =
    peak.firstDay === peak.lastDay ? t('peakDay', { day: peak.firstDay }) : t('peakDays', peak);
  return (
    <View
      accessible
      role="img"
      aria-label={t('peakSummary', { symptom: name, days })}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text variant="chip">{name}</Text>
        <Text variant="metadata" color="secondaryText">
          {days}
        </Text>
      </View>
      <FrequencyStrip frequencies={frequencies} height={STRIP_HEIGHT} />
    </View>
  );
}

/** `symptoms` must not be empty. */
export function HeatMap({ symptoms }: { symptoms: SymptomPattern[] }): ReactNode {
  const t = useTranslate(periodLocales);
  return (
    <>
      <DayAxis dayCount={symptoms[0].frequencies.length} />
      {symptoms.map(pattern => (
        <SymptomRow key={pattern.symptom} {...pattern} />
      ))}
      <View aria-hidden style={styles.legend}>
        <Text variant="metadata" color="secondaryText">
          {t('never')}
        </Text>
        <View style={styles.legendStrip}>
          <FrequencyStrip frequencies={LEGEND_FREQUENCIES} height={12} />
        </View>
        <Text variant="metadata" color="secondaryText">
          {t('everyCycle')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row' },
  // The margins cancel its width, so that `left` is the position of its centre.
  tick: { width: TICK_WIDTH, marginHorizontal: -TICK_WIDTH / 2 },
  row: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  legendStrip: { width: 56 },
});
