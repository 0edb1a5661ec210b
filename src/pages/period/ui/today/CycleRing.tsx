import range from 'lodash-es/range';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { useTranslate } from '../../../../shared/i18n';
import { addCalendarDays } from '../../../../shared/lib';
import { useColors } from '../../../../shared/theme';
import { Icon, PixelText, Text } from '../../../../shared/ui';
import { periodLocales } from '../../locales';
import { MAX_CYCLE_DAYS, predictLengths } from '../../model/cycles';
import { createPhaseLookup, type CycleHistory, type Phase } from '../../model/phases';

const RING_SIZE = 244;
const RING_RADIUS = 108;
const MAX_MARK_SIZE = 14;
const DAY_NUMBER_SIZE_RATIO = 0.18;
// The part of its share of the circumference that a mark fills.
const MARK_FILL_RATIO = 0.6;
// Leaves room for the flow chips on a short phone.
const MAX_WINDOW_HEIGHT_RATIO = 0.34;
// The labels must stay inside the ring.
const MAX_LABEL_FONT_SCALE = 1.2;

interface DayMarkProps {
  index: number;
  dayCount: number;
  phase: Phase | null;
  isToday: boolean;
}

function getSquare(size: number): { x: number; y: number; width: number; height: number } {
  return { x: -size / 2, y: -size / 2, width: size, height: size };
}

function DayMark({ index, dayCount, phase, isToday }: DayMarkProps): ReactNode {
  const colors = useColors();
  const stepRadians = (2 * Math.PI) / dayCount;
  const size = Math.min(MAX_MARK_SIZE, RING_RADIUS * stepRadians * MARK_FILL_RATIO);
  const x = RING_RADIUS * Math.sin(index * stepRadians);
  const y = -RING_RADIUS * Math.cos(index * stepRadians);
  const outline = { fill: 'none', stroke: colors.text, strokeWidth: 2 };
  return (
    <G transform={`translate(${x.toFixed(2)} ${y.toFixed(2)})`}>
      {phase === null && <Rect {...getSquare(size)} fill={colors.strongFill} />}
      {phase === 'period' && <Rect {...getSquare(size)} fill={colors.text} />}
      {phase === 'predicted' && (
        <Rect {...getSquare(size - 2)} {...outline} strokeDasharray="3 3" />
      )}
      {phase === 'fertile' && <Circle r={size / 2} {...outline} />}
      {isToday && <Rect {...getSquare(size + 9)} {...outline} strokeWidth={3} />}
    </G>
  );
}

/** One mark for each day of the current cycle, around its day number. */
export const CycleRing = memo(function CycleRing({
  history,
}: {
  history: CycleHistory;
}): ReactNode {
  const t = useTranslate(periodLocales);
  const size = Math.min(RING_SIZE, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);
  const cycle = history.cycles.at(-1);
  const { lengthDays } = predictLengths(history.cycles);
  const isActive = cycle !== undefined && cycle.lengthDays <= MAX_CYCLE_DAYS;
  const dayCount = isActive ? Math.max(lengthDays, cycle.lengthDays) : lengthDays;
  const getPhase = createPhaseLookup(history);
  const labelProps = {
    color: 'secondaryText',
    align: 'center',
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
  } as const;

  return (
    <View accessible={isActive} style={[styles.root, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width={size}
          height={size}
          viewBox={`${-RING_SIZE / 2} ${-RING_SIZE / 2} ${RING_SIZE} ${RING_SIZE}`}
        >
          {range(dayCount).map(index => (
            <DayMark
              key={index}
              index={index}
              dayCount={dayCount}
              phase={isActive ? getPhase(addCalendarDays(cycle.startDate, index)) : null}
              isToday={isActive && index === cycle.lengthDays - 1}
            />
          ))}
        </Svg>
      </View>
      {isActive ? (
        <View style={styles.labels}>
          <Text variant="sectionLabel" {...labelProps}>
            {t('cycleDay')}
          </Text>
          <PixelText size={Math.round(size * DAY_NUMBER_SIZE_RATIO)} align="center">
            {String(cycle.lengthDays)}
          </PixelText>
          <Text variant="metadata" {...labelProps}>
            {t('ofAbout', { count: lengthDays })}
          </Text>
          {getPhase(history.today) === 'fertile' && (
            <Text variant="smallStrong" {...labelProps} color="text">
              {t('phase.fertile')}
            </Text>
          )}
        </View>
      ) : (
        <Icon name="photography-focus-flower" size={96} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  root: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  labels: { width: '66%', gap: 2 },
});
