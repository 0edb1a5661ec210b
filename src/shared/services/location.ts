export interface Coordinates {
  /** Degrees, WGS 84. */
  latitude: number;
  longitude: number;
}

export interface LocationFix extends Coordinates {
  /** Milliseconds since the Unix epoch, by the receiver's clock. */
  time: number;
  accuracyMeters: number;
  /** Null if the receiver did not measure it. */
  speedMetersPerSecond: number | null;
}

/** 'unavailable' means that location is switched off, or that no source can give a position. */
export type LocationFailure = 'denied' | 'unavailable' | 'timeout';

export type LocationResult = { status: 'located'; fix: LocationFix } | { status: LocationFailure };

/** The notification that Android requires while an app uses location in the background. */
export interface TrackingNotice {
  channelName: string;
  title: string;
  body: string;
  /** JSON of a `RouteTarget`. */
  targetJson: string;
}

/** No method prompts, so the 'location' permission must be requested first. */
export interface LocationService {
  /** The fix can be approximate and some minutes old. Offline it can take a minute. */
  getCurrentPosition(): Promise<LocationResult>;
  /** Reports a satellite fix about once a second. Returns a function that unsubscribes. */
  watchPosition(listener: (result: LocationResult) => void): () => void;
  /**
   * Keeps watches running while the app is not in front. Call it while the app is visible and the
   * permission is granted. A repeated call updates the notice.
   */
  startBackgroundTracking(notice: TrackingNotice): Promise<void>;
  stopBackgroundTracking(): Promise<void>;
}
