import { createWorkout } from '../../../entities/workout';
import { applyForm, buildForm } from './workoutForm';

const WORKOUT = {
  ...createWorkout('run', new Date(2027, 0, 8, 9, 41, 27).getTime()),
  durationMs: 3_723_456,
  distanceMeters: 5243.21,
};
const FORM = buildForm(WORKOUT, 'mi', ',');

it('keeps the precision of the measurements that were not edited', () => {
  expect(applyForm(WORKOUT, { ...FORM, name: 'Park' }, 'mi')).toEqual({ ...WORKOUT, name: 'Park' });
});

it.each([
  [{ distance: '2,5' }, { distanceMeters: 4023.36 }],
  [{ hours: '', minutes: '30' }, { durationMs: 1_803_000 }],
  [
    { date: '2026-12-31' },
    { date: '2026-12-31', startedAt: new Date(2026, 11, 31, 9, 41).getTime() },
  ],
])('applies the edit %j', (edit, expected) => {
  expect(applyForm(WORKOUT, { ...FORM, ...edit }, 'mi')).toEqual({ ...WORKOUT, ...expected });
});
