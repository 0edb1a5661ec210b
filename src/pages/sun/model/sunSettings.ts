import { z } from 'zod';
import { defineSetting } from '../../../shared/storage';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

/** The names of adhan's `CalculationMethod`. */
export const METHODS = [
  'MuslimWorldLeague',
  'NorthAmerica',
  'Egyptian',
  'UmmAlQura',
  'Karachi',
  'MoonsightingCommittee',
  'Turkey',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Singapore',
  'Tehran',
] as const;

export const ASR_SCHOOLS = ['standard', 'hanafi'] as const;

export const HIGH_LATITUDE_RULES = [
  'automatic',
  'MiddleOfTheNight',
  'SeventhOfTheNight',
  'TwilightAngle',
] as const;

export const MAX_OFFSET_MINUTES = 60;

const sunSettingsSchema = z.object({
  method: z.enum(METHODS),
  asrSchool: z.enum(ASR_SCHOOLS),
  highLatitudeRule: z.enum(HIGH_LATITUDE_RULES),
  offsetMinutes: z.record(
    z.enum(PRAYERS),
    z.int().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES),
  ),
});

export type SunSettings = z.infer<typeof sunSettingsSchema>;

export const calculationSetting = defineSetting('sun.calculation', sunSettingsSchema, {
  method: 'MuslimWorldLeague',
  asrSchool: 'standard',
  highLatitudeRule: 'automatic',
  offsetMinutes: { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
});

export const remindedPrayersSetting = defineSetting('sun.reminders', z.array(z.enum(PRAYERS)), []);
