import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useUnits } from '../../../entities/settings';
import { useCoordinatesText } from '../../../features/choose-location';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { METERS_PER_UNIT } from '../../../shared/lib';
import type { Coordinates } from '../../../shared/services';
import { createStyleHook, sizes, spacing } from '../../../shared/theme';
import { Notice, Panel, PixelText, Text, useIsLargeText } from '../../../shared/ui';
import { compassLocales } from '../locales';
import { computeQibla, getDirection, roundDegrees } from '../model/bearings';
import type { CompassStore } from '../model/compassState';

function useDistanceText(distanceMeters: number): string {
  const t = useTranslate(compassLocales);
  const { formatNumber } = useFormatter();
  const [{ distance: unit }] = useUnits();
  return t(`distance.${unit}`, { distance: formatNumber(distanceMeters / METERS_PER_UNIT[unit]) });
}

function TurnReadout({
  store,
  ...textProps
}: { store: CompassStore } & ComponentProps<typeof Text>): ReactNode {
  const t = useTranslate(compassLocales);
  const isAligned = useStore(store, state => state.isAligned);
  const degrees = useStore(store, ({ turnDegrees }) =>
    turnDegrees === null ? null : Math.round(turnDegrees),
  );
  if (degrees === null) return null;
  const turnText = t(degrees < 0 ? 'turnLeft' : 'turnRight', { degrees: Math.abs(degrees) });
  return (
    <Text {...textProps} variant="button">
      {isAligned ? t('aligned') : turnText}
    </Text>
  );
}

interface QiblaPanelProps {
  store: CompassStore;
  location: Coordinates;
}

export function QiblaPanel({ store, location }: QiblaPanelProps): ReactNode {
  const t = useTranslate(compassLocales);
  const { bearingDegrees, distanceMeters } = computeQibla(location);
  const distanceText = useDistanceText(distanceMeters);
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isAligned = useStore(store, state => state.isAligned);
  const color = isAligned ? 'background' : 'text';
  const secondaryColor = isAligned ? 'background' : 'secondaryText';
  const align = isLargeText ? 'left' : 'right';
  return (
    <Panel accessible style={[!isLargeText && styles.row, isAligned && styles.alignedPanel]}>
      <View style={!isLargeText && styles.bearing}>
        <Text variant="sectionLabel" color={secondaryColor}>
          {t('qibla')}
        </Text>
        <PixelText size={20} color={color}>{`${roundDegrees(bearingDegrees)}°`}</PixelText>
      </View>
      <View style={!isLargeText && styles.guidance}>
        <TurnReadout store={store} color={color} align={align} />
        <Text variant="metadata" color={secondaryColor} align={align}>
          {distanceText}
        </Text>
      </View>
    </Panel>
  );
}

/** The bearing as a number only, for a phone without a magnetometer. */
export function QiblaBearing({ location }: { location: Coordinates }): ReactNode {
  const t = useTranslate(compassLocales);
  const { bearingDegrees, distanceMeters } = computeQibla(location);
  const distanceText = useDistanceText(distanceMeters);
  const styles = useStyles();
  const coordinatesText = useCoordinatesText(location);
  return (
    <>
      <View style={styles.centered}>
        <Panel accessible style={styles.largePanel}>
          <Text variant="sectionLabel" color="secondaryText" align="center">
            {t('qibla')}
          </Text>
          <PixelText size={56} align="center">{`${roundDegrees(bearingDegrees)}°`}</PixelText>
          <Text variant="subheading" align="center">
            {t(`direction.${getDirection(bearingDegrees)}`)}
          </Text>
          <Text variant="small" color="secondaryText" align="center">
            {t('fromTrueNorth')}
          </Text>
        </Panel>
        <Text variant="metadata" color="secondaryText" align="center">
          {`${coordinatesText} · ${distanceText}`}
        </Text>
      </View>
      <Notice message={t('noSensor')} />
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  alignedPanel: {
    backgroundColor: colors.text,
    boxShadow: `${sizes.shadowOffset}px ${sizes.shadowOffset}px 0 ${colors.decoration}`,
  },
  bearing: { width: 88 },
  guidance: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  largePanel: { gap: spacing.sm, paddingVertical: spacing.xxl },
}));
