import union from 'lodash-es/union';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { savedLocationSetting, type SavedLocation } from '../../../entities/saved-location';
import { useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useSetting } from '../../../shared/storage';
import { ListRow, OptionSheet } from '../../../shared/ui';
import { locationLocales } from '../locales';
import { formatTimeZone, listTimeZones } from '../model/timeZones';
import { LocationSheet } from './LocationSheet';
import { useCoordinatesText } from './useCoordinatesText';

/** The settings rows that change the saved location and override its time zone. */
export function LocationRows({ location }: { location: SavedLocation }): ReactNode {
  const t = useTranslate(locationLocales);
  const { region } = useServices();
  const [, setLocation] = useSetting(savedLocationSetting);
  const coordinatesText = useCoordinatesText(location);
  const [openSheet, setOpenSheet] = useState<'location' | 'timeZone' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <View>
      <ListRow
        icon={location.isManual ? 'map-pin' : 'gps'}
        title={t('location')}
        subtitle={coordinatesText}
        onPress={() => setOpenSheet('location')}
      />
      <ListRow
        icon="clock"
        title={t('timeZone')}
        subtitle={formatTimeZone(location.timeZone)}
        onPress={() => setOpenSheet('timeZone')}
      />
      {openSheet === 'location' && <LocationSheet onClose={closeSheet} />}
      {openSheet === 'timeZone' && (
        <OptionSheet
          title={t('timeZone')}
          values={union(listTimeZones(location, region.getSettings().timeZone), [
            location.timeZone,
          ])}
          selectedValue={location.timeZone}
          getLabel={formatTimeZone}
          onChange={timeZone => setLocation({ ...location, timeZone })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
