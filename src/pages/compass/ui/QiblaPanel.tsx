import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useUnits } from '../../../entities/settings';
import { useCoordinatesText } from '../../../features/choose-location';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { METERS_PER_UNIT } from '../../../shared/lib';
import type { Coordinates } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import { Notice, Panel, PixelText, Text } from '../../../shared/ui';
import { compassLocales } from '../locales';
import { computeQibla, getDirection, roundDegrees } from '../model/bearings';
import type { CompassStore } from '../model/compassState';

function useDistanceText(distanceMeters: number): string {
  const t = useTranslate(compassLocales);
  const { formatNumber } = useFormatter();
  const [{ distance: unit }] = useUnits();
  return t(`distance.${unit}`, { distance: formatNumber(distanceMeters / METERS_PER_UNIT[unit]) });
}

function TurnReadout({ store }: { store: CompassStore }): ReactNode {
  const t = useTranslate(compassLocales);
  const isAligned = useStore(store, state => state.isAligned);
  const degrees = useStore(store, ({ turnDegrees }) =>
    turnDegrees === null ? null : Math.round(turnDegrees),
  );
  if (degrees === null) return null;
  const turnText = t(degrees < 0 ? 'turnLeft' : 'turnRight', { degrees: Math.abs(degrees) });
  return (
    <Text variant="button" align="right">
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
  return (
    <Panel accessible style={styles.panel}>
      <View style={styles.bearing}>
        <Text variant="sectionLabel" color="secondaryText">
          {t('qibla')}
        </Text>
        <PixelText size={20}>{`${roundDegrees(bearingDegrees)}°`}</PixelText>
      </View>
      <View style={styles.guidance}>
        <TurnReadout store={store} />
        <Text variant="metadata" color="secondaryText" align="right">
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

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center' },
  bearing: { width: 88 },
  guidance: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  largePanel: { gap: spacing.sm, paddingVertical: spacing.xxl },
});
