import settings from './001_settings';
import documents from './002_documents';
import scans from './003_scans';
import notes from './004_notes';
import journal from './005_journal';
import contacts from './006_contacts';
import letters from './007_letters';
import vault from './008_vault';
import timers from './009_timers';
import period from './010_period';
import calculator from './011_calculator';
import budget from './012_budget';
import reading from './013_reading';
import music from './014_music';
import workouts from './015_workouts';

/** Append only: a migration's position is the schema version that it produces. */
export const MIGRATIONS: string[][] = [
  settings,
  documents,
  scans,
  notes,
  journal,
  contacts,
  letters,
  vault,
  timers,
  period,
  calculator,
  budget,
  reading,
  music,
  workouts,
];
