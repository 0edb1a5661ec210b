import range from 'lodash-es/range';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTranslate } from '../../../shared/i18n';
import type { Coordinates } from '../../../shared/services';
import { springs, useColors } from '../../../shared/theme';
import { Text, useLayoutSize } from '../../../shared/ui';
import { compassLocales } from '../locales';
import { computeQibla } from '../model/bearings';
import type { CompassStore } from '../model/compassState';

const CARDINAL_DIRECTIONS = ['n', 'e', 's', 'w'] as const;
const MINOR_TICK_DEGREES = 5;
const MAJOR_TICK_DEGREES = 30;
const POINTER_HEIGHT = 20;
const MARKER_SIZE = 24;
const MIN_DIAL_SIZE = 200;
// Fractions of the dial's radius. The two differ, so that the Kaaba never covers a letter.
const LETTER_RADIUS_RATIO = 0.77;
const KAABA_RADIUS_RATIO = 0.57;

/** Drawn around the origin, with north up. */
function DialFace({ qiblaDegrees }: { qiblaDegrees: number | null }): ReactNode {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="-165 -165 330 330">
      {range(0, 360, MINOR_TICK_DEGREES).map(degrees => {
        const isMajor = degrees % MAJOR_TICK_DEGREES === 0;
        return (
          <Path
            key={degrees}
            d={isMajor ? 'M-2-164h4v16h-4z' : 'M-1-164h2v8h-2z'}
            fill={isMajor ? colors.text : colors.decoration}
            transform={`rotate(${degrees})`}
          />
        );
      })}
      <G transform={`rotate(${qiblaDegrees ?? 0})`}>
        <Path d="M0-74L12 0H-12z" fill={colors.text} />
        <Path d="M0 52L12 0H-12z" fill={colors.decoration} />
      </G>
      <Circle r={6} fill={colors.background} stroke={colors.text} strokeWidth={2} />
    </Svg>
  );
}

interface DialMarkerProps {
  degrees: number;
  radius: number;
  heading: SharedValue<number>;
  children: ReactNode;
}

/** Moves with the dial, and turns against it to stay upright. */
function DialMarker({ degrees, radius, heading, children }: DialMarkerProps): ReactNode {
  const radians = (degrees * Math.PI) / 180;
  const markerStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: radius * Math.sin(radians) },
      { translateY: -radius * Math.cos(radians) },
      { rotate: `${heading.get()}deg` },
    ],
  }));
  return <Animated.View style={[styles.marker, markerStyle]}>{children}</Animated.View>;
}

interface CompassDialProps {
  store: CompassStore;
  /** Without it, the needle points north. */
  location: Coordinates | null;
}

/** It turns on the UI thread without rendering again. The readouts give its content as text. */
export function CompassDial({ store, location }: CompassDialProps): ReactNode {
  const t = useTranslate(compassLocales);
  const colors = useColors();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const size = Math.max(MIN_DIAL_SIZE, Math.min(width, height - POINTER_HEIGHT));
  const qiblaDegrees = location && computeQibla(location).bearingDegrees;

  const heading = useSharedValue(store.getState().unwrappedDegrees);
  useEffect(
    () =>
      store.subscribe(({ unwrappedDegrees }, previousState) => {
        if (unwrappedDegrees === previousState.unwrappedDegrees) return;
        heading.set(withSpring(unwrappedDegrees, springs.move));
      }),
    [heading, store],
  );
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-heading.get()}deg` }],
  }));

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.root}>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <Svg width={18} height={POINTER_HEIGHT}>
          <Path d="M0 0h18L9 14z" fill={colors.text} />
        </Svg>
        <Animated.View style={[styles.centered, { width: size, height: size }, rotationStyle]}>
          <DialFace qiblaDegrees={qiblaDegrees} />
          {CARDINAL_DIRECTIONS.map((direction, index) => (
            <DialMarker
              key={direction}
              degrees={index * 90}
              radius={(LETTER_RADIUS_RATIO * size) / 2}
              heading={heading}
            >
              <Text
                variant="title"
                color={direction === 'n' ? 'text' : 'secondaryText'}
                allowFontScaling={false}
              >
                {t(`letter.${direction}`)}
              </Text>
            </DialMarker>
          ))}
          {qiblaDegrees !== null && (
            <DialMarker
              degrees={qiblaDegrees}
              radius={(KAABA_RADIUS_RATIO * size) / 2}
              heading={heading}
            >
              <Svg width={size / 15} height={size / 15} viewBox="0 0 24 24">
                <Path d="M0 0h24v6H0zM0 9h24v15H0z" fill={colors.text} />
              </Svg>
            </DialMarker>
          )}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotated square must not extend the scrollable area.
  root: { flexGrow: 1, minHeight: MIN_DIAL_SIZE + POINTER_HEIGHT, overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
