import isEqual from 'lodash-es/isEqual';
import { useEffect, useState } from 'react';
import { useServices, type RegionSettings } from '../../shared/services';

/** The phone's regional settings. They can change, as on a flight, while the app stays in memory. */
export function useRegionSettings(): RegionSettings {
  const { appLifecycle, region } = useServices();
  const [settings, setSettings] = useState(() => region.getSettings());
  useEffect(
    () =>
      appLifecycle.subscribe(() => {
        const currentSettings = region.getSettings();
        if (!isEqual(currentSettings, settings)) setSettings(currentSettings);
      }),
    [appLifecycle, region, settings],
  );
  return settings;
}
