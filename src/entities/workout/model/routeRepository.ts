import type { SqlExecutor } from '../../../shared/database';
import type { RoutePoint } from './route';

export async function insertRoutePoints(
  database: SqlExecutor,
  workoutId: string,
  points: RoutePoint[],
): Promise<void> {
  for (const point of points) {
    await database.execute('INSERT INTO route_points VALUES (NULL, ?, ?, ?, ?, ?, ?, ?)', [
      workoutId,
      point.segmentIndex,
      point.latitude,
      point.longitude,
      point.time,
      point.elapsedMs,
      point.distanceMeters,
    ]);
  }
}

export function listRoutePoints(database: SqlExecutor, workoutId: string): Promise<RoutePoint[]> {
  return database.query(
    `SELECT segment_index AS segmentIndex, latitude, longitude, time, elapsed_ms AS elapsedMs,
       distance_meters AS distanceMeters
     FROM route_points WHERE workout_id = ? ORDER BY id`,
    [workoutId],
  );
}
