import { isSupportedTimeZone, savedLocationSetting } from '../../../entities/saved-location';
import { useServices, type Coordinates } from '../../../shared/services';
import { useSetting } from '../../../shared/storage';
import { listTimeZones } from '../model/timeZones';

export function useSaveLocation(source: 'gps' | 'manual'): (coordinates: Coordinates) => void {
  const { region } = useServices();
  const [, setLocation] = useSetting(savedLocationSetting);
  return ({ latitude, longitude }) => {
    const phoneTimeZone = region.getSettings().timeZone;
    // At the phone's own position, its zone is more reliable than the lookup table.
    const timeZone =
      source === 'gps' && isSupportedTimeZone(phoneTimeZone)
        ? phoneTimeZone
        : listTimeZones({ latitude, longitude }, phoneTimeZone)[0];
    setLocation({ latitude, longitude, timeZone, isManual: source === 'manual' });
  };
}
