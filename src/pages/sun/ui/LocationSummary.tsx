import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SavedLocation } from '../../../entities/saved-location';
import {
  formatTimeZone,
  LocationSheet,
  useCoordinatesText,
} from '../../../features/choose-location';
import { useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { sizes, spacing } from '../../../shared/theme';
import { Icon, Notice, Text, Touchable } from '../../../shared/ui';
import { sunLocales } from '../locales';

interface LocationSummaryProps {
  location: SavedLocation;
  methodName: string;
}

export function LocationSummary({ location, methodName }: LocationSummaryProps): ReactNode {
  const t = useTranslate(sunLocales);
  const { region } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = `${useCoordinatesText(location)} · ${methodName}`;
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <View style={styles.root}>
      {location.timeZone !== region.getSettings().timeZone && (
        <Notice
          message={t('zoneNotice', { timeZone: formatTimeZone(location.timeZone) })}
          action={
            location.isManual ? undefined : { label: t('updateLocation'), onPress: openSheet }
          }
        />
      )}
      <Touchable
        label={`${t('updateLocation')}, ${summary}`}
        onPress={openSheet}
        style={styles.row}
      >
        <Icon name="map-pin" size={18} color="secondaryText" />
        <Text variant="metadata" color="secondaryText" style={styles.summary}>
          {summary}
        </Text>
      </Touchable>
      {isSheetOpen && <LocationSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { marginTop: 'auto', marginBottom: -spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  summary: { flex: 1 },
});
