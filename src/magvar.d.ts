declare module 'magvar' {
  /** Returns the magnetic declination in degrees, positive to the east. */
  export function magvar(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    date: Date,
  ): number;
}
