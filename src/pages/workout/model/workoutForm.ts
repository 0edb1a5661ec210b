import { z } from 'zod';
import type { DistanceUnit, Workout } from '../../../entities/workout';
import type { TranslateFor } from '../../../shared/i18n';
import { getLocalInstant, METERS_PER_UNIT } from '../../../shared/lib';
import type { TimeOfDay } from '../../../shared/services';
import type { workoutLocales } from '../locales';
import { formatQuantity, parseQuantity, parseWholeNumber } from './numberInput';

export const MAX_NOTE_LENGTH = 5000;
const MAX_HOURS = 999;
const MAX_DISTANCE = 9999;

export interface WorkoutForm {
  name: string;
  note: string;
  date: string;
  time: TimeOfDay;
  hours: string;
  minutes: string;
  seconds: string;
  distance: string;
}

/** An empty number field counts as 0. */
export function buildFormSchema(
  t: TranslateFor<typeof workoutLocales>,
): z.ZodType<WorkoutForm, WorkoutForm> {
  const buildCountSchema = (maximum: number): z.ZodString =>
    z
      .string()
      .refine(
        text => parseWholeNumber(text || '0', maximum) !== null,
        t('rangeInvalid', { maximum }),
      );
  return z.object({
    name: z.string().trim(),
    note: z.string().trim(),
    date: z.iso.date(),
    time: z.object({ hour: z.int(), minute: z.int() }),
    hours: buildCountSchema(MAX_HOURS),
    minutes: buildCountSchema(59),
    seconds: buildCountSchema(59),
    distance: z
      .string()
      .refine(
        text => parseQuantity(text || '0', MAX_DISTANCE) !== null,
        t('distanceInvalid', { maximum: MAX_DISTANCE }),
      ),
  });
}

export function buildForm(
  workout: Workout,
  unit: DistanceUnit,
  decimalSeparator: string,
): WorkoutForm {
  const start = new Date(workout.startedAt);
  const totalSeconds = Math.floor(workout.durationMs / 1000);
  return {
    name: workout.name,
    note: workout.note,
    date: workout.date,
    time: { hour: start.getHours(), minute: start.getMinutes() },
    hours: String(Math.floor(totalSeconds / 3600)),
    minutes: String(Math.floor(totalSeconds / 60) % 60),
    seconds: String(totalSeconds % 60),
    distance: formatQuantity(workout.distanceMeters / METERS_PER_UNIT[unit], decimalSeparator),
  };
}

type Measurements = Pick<Workout, 'startedAt' | 'durationMs' | 'distanceMeters'>;

function readMeasurements(form: WorkoutForm, unit: DistanceUnit): Measurements {
  const [hours, minutes, seconds, distance] = [
    form.hours,
    form.minutes,
    form.seconds,
    form.distance,
  ].map(text => parseQuantity(text, Infinity) ?? 0);
  return {
    startedAt: getLocalInstant(form.date, form.time),
    durationMs: (hours * 3600 + minutes * 60 + seconds) * 1000,
    distanceMeters: distance * METERS_PER_UNIT[unit],
  };
}

/** The form shows rounded values, so a measurement that the user left alone keeps its precision. */
export function applyForm(workout: Workout, form: WorkoutForm, unit: DistanceUnit): Workout {
  const initial = readMeasurements(buildForm(workout, unit, '.'), unit);
  const edited = readMeasurements(form, unit);
  const selectValue = (key: keyof Measurements): number =>
    edited[key] === initial[key] ? workout[key] : edited[key];
  return {
    ...workout,
    name: form.name,
    note: form.note,
    date: form.date,
    startedAt: selectValue('startedAt'),
    durationMs: selectValue('durationMs'),
    distanceMeters: selectValue('distanceMeters'),
  };
}
