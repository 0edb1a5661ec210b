import { z } from 'zod';
import { sumDurationsMs, type Timer } from '../../../entities/timer';
import { getTranslate } from '../../../shared/i18n';
import { formatDuration } from '../../../shared/lib';
import { defineSetting } from '../../../shared/storage';
import { timeLocales } from '../locales';

const MAX_DIGIT_COUNT = 6;

export const PRESET_MINUTES = [1, 3, 5, 10, 15, 20, 30, 45, 60];

/** The digits of the duration that was typed last. */
export const countdownDigitsSetting = defineSetting(
  'time.countdownDigits',
  z.string().regex(/^\d*$/).max(MAX_DIGIT_COUNT),
  '500',
);

/** Digits enter `hhmmss` from the right. Leading zeros and a seventh digit are ignored. */
export function appendDigits(digits: string, typedDigits: string): string {
  return (digits + typedDigits).replace(/^0+/, '').slice(0, MAX_DIGIT_COUNT);
}

export function splitDigits(digits: string): Record<'hours' | 'minutes' | 'seconds', string> {
  const padded = digits.padStart(MAX_DIGIT_COUNT, '0');
  return { hours: padded.slice(0, 2), minutes: padded.slice(2, 4), seconds: padded.slice(4) };
}

/** Minutes and seconds can exceed 59, so "90" is a minute and a half. */
export function parseDurationMs(digits: string): number {
  const { hours, minutes, seconds } = splitDigits(digits);
  return (Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)) * 1000;
}

export function getCountdownLabel({ phases }: Timer): string {
  const duration = formatDuration(sumDurationsMs(phases) / 1000);
  return getTranslate(timeLocales)('countdownLabel', { duration });
}
