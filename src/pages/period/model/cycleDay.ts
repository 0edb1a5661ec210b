import isEqual from 'lodash-es/isEqual';
import type { Mood } from '../../../shared/ui';

export const FLOWS = ['none', 'light', 'medium', 'heavy'] as const;

/** Spotting is a symptom and not a flow, so it starts no cycle. */
export const SYMPTOMS = [
  'cramps',
  'headache',
  'bloating',
  'fatigue',
  'backPain',
  'cravings',
  'spotting',
  'tenderBreasts',
  'acne',
  'nausea',
] as const;

export type Symptom = (typeof SYMPTOMS)[number];

export const TRACKERS = [
  'symptoms',
  'mood',
  'pill',
  'pregnancyTest',
  'temperature',
  'weight',
  'note',
] as const;

export const MAX_NOTE_LENGTH = 5_000;

export interface CycleDay {
  /** `YYYY-MM-DD`. */
  date: string;
  flow: (typeof FLOWS)[number];
  symptoms: Symptom[];
  mood: Mood | null;
  pill: boolean;
  pregTest: 'pos' | 'neg' | null;
  tempC: number | null;
  weightKg: number | null;
  note: string;
}

/** New field values. A toggle passes a function, so that it applies to the stored day. */
export type DayUpdate = Partial<CycleDay> | ((day: CycleDay) => Partial<CycleDay>);

export function createEmptyDay(date: string): CycleDay {
  return {
    date,
    flow: 'none',
    symptoms: [],
    mood: null,
    pill: false,
    pregTest: null,
    tempC: null,
    weightKg: null,
    note: '',
  };
}

export function isDayEmpty(day: CycleDay): boolean {
  return isEqual(day, createEmptyDay(day.date));
}

export function hasTrackerValue(day: CycleDay, tracker: (typeof TRACKERS)[number]): boolean {
  const isLoggedByTracker = {
    symptoms: day.symptoms.length > 0,
    mood: day.mood !== null,
    pill: day.pill,
    pregnancyTest: day.pregTest !== null,
    temperature: day.tempC !== null,
    weight: day.weightKg !== null,
    note: day.note !== '',
  };
  return isLoggedByTracker[tracker];
}
