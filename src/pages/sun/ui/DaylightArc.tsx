import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import range from 'lodash-es/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { spacing, useColors } from '../../../shared/theme';
import { Icon, PixelText, Text } from '../../../shared/ui';
import { sunLocales } from '../locales';
import type { Daylight } from '../model/sunDay';

const WIDTH = 350;
const HEIGHT = 138;
const RADIUS_X = 150;
const RADIUS_Y = 116;
const BLOCK_SIZE = 6;
const BLOCK_COUNT = 34;
const ICON_SIZE = 32;
// Blocks within this fraction of the arc would touch the icon.
const ICON_CLEARANCE = 0.055;
// The arc does not grow with the text inside it.
const MAX_CAPTION_FONT_SCALE = 1.3;

/** `fraction` runs from 0 at sunrise to 1 at sunset. */
function getArcPoint(fraction: number): { x: number; y: number } {
  return {
    x: WIDTH / 2 - RADIUS_X * Math.cos(fraction * Math.PI),
    y: HEIGHT - BLOCK_SIZE - RADIUS_Y * Math.sin(fraction * Math.PI),
  };
}

function getDaylightMinutes(daylight: Daylight): number {
  if (daylight.kind !== 'regular') return daylight.kind === 'polarDay' ? minutesInDay : 0;
  return Math.min(minutesInDay, (daylight.sunset - daylight.sunrise) / millisecondsInMinute);
}

/** Below 0 before sunrise, and above 1 after sunset. */
function getElapsedFraction(daylight: Daylight, now: number): number {
  if (daylight.kind !== 'regular') return daylight.kind === 'polarDay' ? Infinity : -Infinity;
  return (now - daylight.sunrise) / (daylight.sunset - daylight.sunrise);
}

function SunPath({ daylight, now }: { daylight: Daylight; now: number }): ReactNode {
  const colors = useColors();
  const elapsedFraction = getElapsedFraction(daylight, now);
  const iconFraction = daylight.kind === 'regular' ? elapsedFraction : 0.5;
  const hasIcon = iconFraction >= 0 && iconFraction <= 1;
  const { x, y } = getArcPoint(iconFraction);
  const blockFractions = range(BLOCK_COUNT)
    .map(index => index / (BLOCK_COUNT - 1))
    .filter(fraction => !hasIcon || Math.abs(fraction - iconFraction) > ICON_CLEARANCE);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {blockFractions.map(fraction => (
          <Rect
            key={fraction}
            x={getArcPoint(fraction).x - BLOCK_SIZE / 2}
            y={getArcPoint(fraction).y - BLOCK_SIZE / 2}
            width={BLOCK_SIZE}
            height={BLOCK_SIZE}
            fill={fraction < elapsedFraction ? colors.text : colors.decoration}
          />
        ))}
      </Svg>
      {hasIcon && (
        <View
          style={[styles.icon, { left: `${(100 * x) / WIDTH}%`, top: `${(100 * y) / HEIGHT}%` }]}
        >
          <Icon name={daylight.kind === 'polarNight' ? 'moon' : 'sun'} size={ICON_SIZE} />
        </View>
      )}
    </View>
  );
}

interface DaylightArcProps {
  daylight: Daylight;
  now: number;
  timeZone: string;
}

export function DaylightArc({ daylight, now, timeZone }: DaylightArcProps): ReactNode {
  const t = useTranslate(sunLocales);
  const { formatTime } = useFormatter();
  const totalMinutes = getDaylightMinutes(daylight);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = String(totalMinutes % minutesInHour).padStart(2, '0');
  return (
    <View style={styles.root}>
      <View accessible style={styles.arc}>
        <SunPath daylight={daylight} now={now} />
        <PixelText size={18} align="center">
          {t('daylightDuration', { hours, minutes })}
        </PixelText>
        <Text
          variant="metadata"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        >
          {t('ofDaylight')}
        </Text>
      </View>
      {daylight.kind === 'regular' ? (
        <View style={styles.events}>
          {(['sunrise', 'sunset'] as const).map(event => (
            <View key={event} accessible style={styles[event]}>
              <Text variant="heading">{formatTime(daylight[event], timeZone)}</Text>
              <Text variant="metadata" color="secondaryText">
                {t(event)}
              </Text>
            </View>
          ))}
        </View>
      ) : (
        <Text variant="subheading" align="center">
          {t(daylight.kind)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: spacing.sm },
  arc: {
    alignSelf: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    width: '100%',
    maxWidth: 420,
    aspectRatio: WIDTH / HEIGHT,
    paddingBottom: spacing.md,
  },
  icon: { position: 'absolute', marginLeft: -ICON_SIZE / 2, marginTop: -ICON_SIZE / 2 },
  events: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  sunrise: { flexGrow: 1 },
  sunset: { flexGrow: 1, alignItems: 'flex-end' },
});
