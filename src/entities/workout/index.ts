export { buildGpx } from './model/buildGpx';
export {
  EMPTY_ROUTE,
  extendRoute,
  type PlanePoint,
  type Route,
  type RoutePoint,
} from './model/route';
export {
  insertRoutePoints,
  listRoutePoints,
  readRoute,
  saveRouteSnapshot,
} from './model/routeRepository';
export { getLastSplit, listSplits, type Split } from './model/splits';
export type { DistanceUnit, WeightUnit } from './model/units';
export {
  createWorkout,
  getElapsedMs,
  ICON_BY_KIND,
  stopTimer,
  WORKOUT_FILTERS,
  type RouteKind,
  type Workout,
  type WorkoutFilter,
} from './model/workout';
export {
  useDailyTotals,
  useRoute,
  useWorkout,
  useWorkouts,
  WORKOUTS_RESOURCE,
} from './model/workoutQueries';
export {
  deleteWorkout,
  findActiveWorkout,
  findWorkout,
  listWorkouts,
  saveWorkout,
  type WorkoutSummary,
} from './model/workoutRepository';
export {
  listDailyTotals,
  readTotals,
  sumTotals,
  type DailyTotals,
  type Totals,
} from './model/workoutTotals';
