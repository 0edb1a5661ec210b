import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import memoize from 'lodash-es/memoize';
import { localizeSeparators } from '../numbers/formatDecimalText';
import type { Clock, RegionSettings } from '../services';
import { commonLocales } from './locales';
import { getTranslate } from './translation';

const DATE_STYLES = {
  weekdayNarrow: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  weekday: { weekday: 'long' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'long' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  monthNarrow: { month: 'narrow' },
  monthShort: { month: 'short' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Decimal multiples, as the file managers of iOS and Android show them.
const FILE_SIZE_UNITS = [
  { messageKey: 'sizeGigabytes', byteCount: 1e9, fractionDigitCount: 1 },
  { messageKey: 'sizeMegabytes', byteCount: 1e6, fractionDigitCount: 1 },
  { messageKey: 'sizeKilobytes', byteCount: 1e3, fractionDigitCount: 0 },
] as const;

// Within half a year, a month's name is unambiguous.
const MAX_DAYS_WITHOUT_YEAR = 180;

type Instant = number | Date;

/** Writes values in the app's language, following the conventions of the phone's region. */
export interface Formatter {
  locale: string;
  formatDate(instant: Instant, style: DateStyle): string;
  /** `timeZone` defaults to the phone's. */
  formatTime(instant: Instant, timeZone?: string): string;
  /** The time for today, the day and month of a recent date, and otherwise the full date. */
  formatTimestamp(instant: Instant): string;
  /** The heading of a list grouped by date: "Today", "Yesterday" or the month. */
  formatDateGroup(instant: Instant): string;
  formatNumber(value: number, maxFractionDigits?: number, minFractionDigits?: number): string;
  formatFileSize(sizeBytes: number): string;
}

export function createFormatter(language: string, region: RegionSettings, clock: Clock): Formatter {
  const locale = `${language}-${region.countryCode}`;
  const t = getTranslate(commonLocales);

  // Constructing an Intl object is slow on Hermes, and lists format every row.
  const getDateFormat = memoize(
    (style: DateStyle) => new Intl.DateTimeFormat(locale, DATE_STYLES[style]),
  );
  const getTimeFormat = memoize(
    (timeZone: string | undefined) =>
      new Intl.DateTimeFormat(locale, {
        hour: region.uses24HourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        hourCycle: region.uses24HourClock ? 'h23' : 'h12',
        timeZone,
      }),
  );
  const getNumberFormat = memoize(
    (maximumFractionDigits: number, minimumFractionDigits: number) =>
      new Intl.NumberFormat('en-US', { maximumFractionDigits, minimumFractionDigits }),
    (...digitCounts) => digitCounts.join(),
  );

  const formatDate: Formatter['formatDate'] = (instant, style) =>
    getDateFormat(style).format(instant);

  const formatTime: Formatter['formatTime'] = (instant, timeZone) =>
    getTimeFormat(timeZone).format(instant);

  // The separators are the phone's own, which the user can set apart from the language.
  const formatNumber: Formatter['formatNumber'] = (value, maxDigits = 0, minDigits = 0) =>
    localizeSeparators(getNumberFormat(maxDigits, minDigits).format(value), region);

  const isRecent = (instant: Instant): boolean =>
    Math.abs(differenceInCalendarDays(clock.getTime(), instant)) <= MAX_DAYS_WITHOUT_YEAR;

  return {
    locale,
    formatDate,
    formatTime,
    formatNumber,
    formatTimestamp(instant) {
      if (isSameDay(instant, clock.getTime())) return formatTime(instant);
      return formatDate(instant, isRecent(instant) ? 'dayMonthShort' : 'dayMonthYear');
    },
    formatDateGroup(instant) {
      const ageDays = differenceInCalendarDays(clock.getTime(), instant);
      if (ageDays === 0) return t('today');
      if (ageDays === 1) return t('yesterday');
      return formatDate(instant, isRecent(instant) ? 'month' : 'monthYear');
    },
    formatFileSize(sizeBytes) {
      const unit = FILE_SIZE_UNITS.find(({ byteCount }) => sizeBytes >= byteCount);
      if (!unit) return t('sizeBytes', { size: sizeBytes });
      const size = formatNumber(sizeBytes / unit.byteCount, unit.fractionDigitCount);
      return t(unit.messageKey, { size });
    },
  };
}
