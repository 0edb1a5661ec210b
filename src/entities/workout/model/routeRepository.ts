import { z } from 'zod';
import type { SqlExecutor } from '../../../shared/database';
import { EMPTY_ROUTE, extendRoute, type Route, type RoutePoint } from './route';

const planePointSchema = z.object({ x: z.number(), y: z.number() });
const marksSchema = z.array(planePointSchema.extend({ elapsedMs: z.number() }));
const routePointSchema = z.object({
  segmentIndex: z.number(),
  latitude: z.number(),
  longitude: z.number(),
  time: z.number(),
  elapsedMs: z.number(),
  distanceMeters: z.number(),
});
const routeSchema = z.object({
  firstPoint: routePointSchema,
  lastPoint: routePointSchema,
  outline: z.array(z.array(planePointSchema)),
  toleranceMeters: z.number().positive(),
  marks: z.object({ km: marksSchema, mi: marksSchema }),
});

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

export function listRoutePoints(
  database: SqlExecutor,
  workoutId: string,
  afterPointId = 0,
): Promise<RoutePoint[]> {
  return database.query(
    `SELECT segment_index AS segmentIndex, latitude, longitude, time, elapsed_ms AS elapsedMs,
       distance_meters AS distanceMeters
     FROM route_points WHERE workout_id = ? AND id > ? ORDER BY id`,
    [workoutId, afterPointId],
  );
}

/** `route` must cover exactly the points that are stored for `workoutId`. */
export async function saveRouteSnapshot(
  database: SqlExecutor,
  workoutId: string,
  route: Route,
): Promise<void> {
  if (!route.lastPoint) return;
  await database.execute(
    `INSERT OR REPLACE INTO route_snapshots
     SELECT ?1, max(id), ?2 FROM route_points WHERE workout_id = ?1`,
    [workoutId, JSON.stringify(route)],
  );
}

/** Returns the latest snapshot, extended by the points that were stored after it. */
export async function readRoute(database: SqlExecutor, workoutId: string): Promise<Route> {
  const snapshot = await database.queryFirst<{ lastPointId: number; routeJson: string }>(
    `SELECT last_point_id AS lastPointId, route_json AS routeJson
     FROM route_snapshots WHERE workout_id = ?`,
    [workoutId],
  );
  const route = snapshot ? routeSchema.parse(JSON.parse(snapshot.routeJson)) : EMPTY_ROUTE;
  return extendRoute(route, await listRoutePoints(database, workoutId, snapshot?.lastPointId));
}
