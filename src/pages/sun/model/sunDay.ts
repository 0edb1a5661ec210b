import { CalculationMethod, Coordinates, HighLatitudeRule, Madhab, PrayerTimes } from 'adhan';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import minBy from 'lodash-es/minBy';
import { getZonedDate, type SavedLocation } from '../../../entities/saved-location';
import { addCalendarDays, countDaysBetween, parseLocalDate } from '../../../shared/lib';
import { PRAYERS, type Prayer, type SunSettings } from './sunSettings';

// Beyond it, astronomical twilight lasts all night in midsummer.
const HIGH_LATITUDE_DEGREES = 48;
const LATITUDE_STEP_DEGREES = 0.5;
// At the edge of polar day or night, two prayers would fall within a minute of each other.
const MIN_ESTIMATED_GAP_MS = 10 * millisecondsInMinute;
// Covers the daily change of Fajr near the polar circle.
const MIN_NIGHT_GAP_MS = 20 * millisecondsInMinute;
// adhan 4.4.6 adds 3 minutes, which is 2 later than the official UAE timetable all year.
const DUBAI_ASR_ADJUSTMENT_MINUTES = 1;

export interface PrayerTime {
  prayer: Prayer;
  /** The day whose timetable lists it. Isha can fall after that day's midnight. */
  date: string;
  time: number;
}

export type Daylight =
  { kind: 'regular'; sunrise: number; sunset: number } | { kind: 'polarDay' | 'polarNight' };

export interface SunDay {
  daylight: Daylight;
  prayerTimes: PrayerTime[];
  /** True if `prayerTimes` are those of a latitude nearer the equator. */
  isEstimate: boolean;
}

type Calculator = (latitude: number) => PrayerTimes;

function createCalculator(
  location: SavedLocation,
  settings: SunSettings,
  date: string,
): Calculator {
  // adhan's own recommendation ignores the southern hemisphere.
  const isHighLatitude = Math.abs(location.latitude) > HIGH_LATITUDE_DEGREES;
  const automaticRule = isHighLatitude ? 'SeventhOfTheNight' : 'MiddleOfTheNight';
  const rule =
    settings.highLatitudeRule === 'automatic' ? automaticRule : settings.highLatitudeRule;
  const parameters = CalculationMethod[settings.method]();
  parameters.madhab = settings.asrSchool === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.highLatitudeRule = HighLatitudeRule[rule];
  if (settings.method === 'Dubai') parameters.methodAdjustments.asr = DUBAI_ASR_ADJUSTMENT_MINUTES;

  const calculateTimes = (latitude: number, day: string): PrayerTimes =>
    new PrayerTimes(new Coordinates(latitude, location.longitude), parseLocalDate(day), parameters);

  // adhan dates a day by longitude, which is a day off in zones across the date line, like Apia's.
  const noonDate = getZonedDate(calculateTimes(0, date).dhuhr.getTime(), location.timeZone);
  const solarDate = addCalendarDays(date, countDaysBetween(noonDate, date));
  return latitude => calculateTimes(latitude, solarDate);
}

/** False also if a time is missing, since a comparison with an invalid date is false. */
function isInOrder(times: PrayerTimes, minGapMs: number): boolean {
  const sequence = [times.fajr, times.sunrise, times.dhuhr, times.asr, times.maghrib, times.isha];
  return sequence
    .slice(1)
    .every((time, index) => time.getTime() - sequence[index].getTime() >= minGapMs);
}

/** A fixed or seasonal interval can outlast a very short night, and put Isha after the next Fajr. */
function overrunsNight({ fajr, isha, calculationParameters }: PrayerTimes): boolean {
  const { ishaInterval, method } = calculationParameters;
  const usesInterval = ishaInterval > 0 || method === 'MoonsightingCommittee';
  return usesInterval && fajr.getTime() + millisecondsInDay - isha.getTime() < MIN_NIGHT_GAP_MS;
}

/** The nearest-latitude rule. adhan's `AqrabBalad` can return prayers out of order. */
function estimateTimes(calculateTimes: Calculator, latitude: number): PrayerTimes {
  for (let degrees = Math.abs(latitude); degrees > 0; degrees -= LATITUDE_STEP_DEGREES) {
    const times = calculateTimes(Math.sign(latitude) * degrees);
    if (isInOrder(times, MIN_ESTIMATED_GAP_MS) && !overrunsNight(times)) return times;
  }
  return calculateTimes(0);
}

function getDaylight(localTimes: PrayerTimes, nearestTimes: PrayerTimes): Daylight {
  const sunrise = localTimes.sunrise.getTime();
  const sunset = localTimes.sunset.getTime();
  if (sunrise < sunset) return { kind: 'regular', sunrise, sunset };
  const nearestDaylightMs = nearestTimes.sunset.getTime() - nearestTimes.sunrise.getTime();
  return { kind: nearestDaylightMs > millisecondsInDay / 2 ? 'polarDay' : 'polarNight' };
}

/** `date` is a calendar day in the location's time zone. */
export function computeSunDay(
  location: SavedLocation,
  settings: SunSettings,
  date: string,
): SunDay {
  const calculateTimes = createCalculator(location, settings, date);
  const localTimes = calculateTimes(location.latitude);
  const isEstimate = !isInOrder(localTimes, millisecondsInMinute);
  const times = isEstimate ? estimateTimes(calculateTimes, location.latitude) : localTimes;
  return {
    isEstimate,
    daylight: getDaylight(localTimes, times),
    prayerTimes: PRAYERS.map(prayer => ({
      prayer,
      date,
      time: times[prayer].getTime() + settings.offsetMinutes[prayer] * millisecondsInMinute,
    })),
  };
}

/** Lists the prayers of the days that are `dayOffsets` days after `date`. */
export function listPrayerTimes(
  location: SavedLocation,
  settings: SunSettings,
  date: string,
  dayOffsets: number[],
): PrayerTime[] {
  return dayOffsets.flatMap(
    dayOffset => computeSunDay(location, settings, addCalendarDays(date, dayOffset)).prayerTimes,
  );
}

export function findNextPrayer(prayerTimes: PrayerTime[], now: number): PrayerTime | undefined {
  return minBy(
    prayerTimes.filter(({ time }) => time > now),
    'time',
  );
}
