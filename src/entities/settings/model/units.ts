import { z } from 'zod';
import { useServices, type RegionSettings } from '../../../shared/services';
import { defineSetting, useSetting } from '../../../shared/storage';

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;

const unitsSchema = z.object({
  distance: z.enum(DISTANCE_UNITS),
  weight: z.enum(WEIGHT_UNITS),
  temperature: z.enum(TEMPERATURE_UNITS),
});

/** The units in which values are shown and typed. Stored values are always metric. */
export type Units = z.infer<typeof unitsSchema>;

const unitsSetting = defineSetting('app.units', unitsSchema.nullable(), null);

function getRegionUnits({ usesMetricSystem, temperatureUnit }: RegionSettings): Units {
  return {
    distance: usesMetricSystem ? 'km' : 'mi',
    weight: usesMetricSystem ? 'kg' : 'lb',
    temperature: temperatureUnit,
  };
}

/** The user's units, which follow the region until the user changes one. */
export function useUnits(): [Units, (units: Units) => void] {
  const { region } = useServices();
  const [units, setUnits] = useSetting(unitsSetting);
  return [units ?? getRegionUnits(region.getSettings()), setUnits];
}
