import { Qibla as computeQiblaBearing } from 'adhan';
import { getDistance, getPreciseDistance } from 'geolib';
import { magvar } from 'magvar';
import type { Coordinates } from '../../../shared/services';

const KAABA: Coordinates = { latitude: 21.4225, longitude: 39.8262 };
const DIRECTIONS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

// Alignment ends later than it starts, so that sensor noise does not repeat the haptic tick.
const ALIGNMENT_ENTRY_DEGREES = 2;
const ALIGNMENT_EXIT_DEGREES = 5;

export interface Qibla {
  /** The great-circle bearing, clockwise from true north. */
  bearingDegrees: number;
  distanceMeters: number;
}

function computeKaabaDistance(position: Coordinates): number {
  const distanceMeters = getPreciseDistance(position, KAABA);
  // Vincenty's formula does not converge near the antipode.
  return Number.isNaN(distanceMeters) ? getDistance(position, KAABA) : distanceMeters;
}

export function computeQibla({ latitude, longitude }: Coordinates): Qibla {
  return {
    bearingDegrees: computeQiblaBearing({ latitude, longitude }),
    distanceMeters: computeKaabaDistance({ latitude, longitude }),
  };
}

/** Returns the degrees to add to a magnetic heading to get a true one. */
export function computeDeclination({ latitude, longitude }: Coordinates, time: number): number {
  return magvar(latitude, longitude, 0, new Date(time));
}

/** Returns the same direction in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns whole degrees in 0..359. */
export function roundDegrees(degrees: number): number {
  return normalizeDegrees(Math.round(degrees));
}

/** Returns the shortest turn in [-180, 180), positive clockwise. */
export function getTurnDegrees(fromDegrees: number, toDegrees: number): number {
  return normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
}

export function getDirection(degrees: number): (typeof DIRECTIONS)[number] {
  const sectorDegrees = 360 / DIRECTIONS.length;
  return DIRECTIONS[Math.round(normalizeDegrees(degrees) / sectorDegrees) % DIRECTIONS.length];
}

export function isWithinAlignment(turnDegrees: number, wasAligned: boolean): boolean {
  return Math.abs(turnDegrees) <= (wasAligned ? ALIGNMENT_EXIT_DEGREES : ALIGNMENT_ENTRY_DEGREES);
}
