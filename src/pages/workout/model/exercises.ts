import type { SqlExecutor } from '../../../shared/database';
import type { TranslateFor } from '../../../shared/i18n';
import { generateId } from '../../../shared/lib';
import type { workoutLocales } from '../locales';

const BUILT_IN_GROUPS = [
  {
    group: 'legs',
    ids: [
      'squat',
      'frontSquat',
      'legPress',
      'lunge',
      'romanianDeadlift',
      'hipThrust',
      'legCurl',
      'legExtension',
      'calfRaise',
    ],
  },
  { group: 'chest', ids: ['benchPress', 'inclinePress', 'dumbbellPress', 'chestFly', 'pushUp'] },
  {
    group: 'back',
    ids: ['deadlift', 'pullUp', 'latPulldown', 'barbellRow', 'dumbbellRow', 'cableRow'],
  },
  { group: 'shoulders', ids: ['overheadPress', 'lateralRaise', 'facePull', 'shrug'] },
  { group: 'arms', ids: ['bicepsCurl', 'hammerCurl', 'tricepsPushdown', 'dip'] },
  { group: 'core', ids: ['crunch', 'legRaise', 'backExtension', 'kettlebellSwing'] },
] as const;

export interface CustomExercise {
  id: string;
  name: string;
  /** The user has deleted it. It remains as the name of past sets. */
  isArchived: boolean;
}

export interface Exercise extends CustomExercise {
  group: 'custom' | (typeof BUILT_IN_GROUPS)[number]['group'];
}

/** Lists the user's own exercises, then the built-in ones by muscle group. */
export function listExercises(
  customExercises: CustomExercise[],
  t: TranslateFor<typeof workoutLocales>,
): Exercise[] {
  return [
    ...customExercises.map((exercise): Exercise => ({ ...exercise, group: 'custom' })),
    ...BUILT_IN_GROUPS.flatMap(({ group, ids }) =>
      ids.map(id => ({ id, group, name: t(`exercise.${id}`), isArchived: false })),
    ),
  ];
}

export async function listCustomExercises(database: SqlExecutor): Promise<CustomExercise[]> {
  const rows = await database.query<{ id: string; name: string; isArchived: number }>(
    'SELECT id, name, is_archived AS isArchived FROM custom_exercises ORDER BY name COLLATE NOCASE',
  );
  return rows.map(row => ({ ...row, isArchived: row.isArchived === 1 }));
}

export function saveCustomExercise(
  database: SqlExecutor,
  { id, name, isArchived }: CustomExercise,
): Promise<void> {
  return database.execute('INSERT OR REPLACE INTO custom_exercises VALUES (?, ?, ?)', [
    id,
    name,
    Number(isArchived),
  ]);
}

/** Returns the exercise's id. An archived exercise named `name` returns with its history. */
export async function createCustomExercise(database: SqlExecutor, name: string): Promise<string> {
  const exercises = await listCustomExercises(database);
  const id = exercises.find(exercise => exercise.name === name)?.id ?? generateId();
  await saveCustomExercise(database, { id, name, isArchived: false });
  return id;
}
