export interface HeadingReading {
  /** Where the top of the phone points, clockwise from magnetic north. It can be negative. */
  magneticDegrees: number;
  /** The largest expected error. Null if the platform does not estimate it. */
  errorDegrees: number | null;
}

/** Receives null if the phone has no magnetometer, or if it gives no reading in time. */
export type HeadingListener = (reading: HeadingReading | null) => void;

export interface HeadingService {
  /** Serves one listener at a time. Returns a function that stops the sensor. */
  watchHeading(listener: HeadingListener): () => void;
}
