import type { LocationResult, LocationService, TrackingNotice } from '../../src/shared/services';

export class FakeLocation implements LocationService {
  /** What `getCurrentPosition` resolves with. */
  currentResult: LocationResult = {
    status: 'located',
    fix: { latitude: 51.5, longitude: 0, time: 0, accuracyMeters: 5, speedMetersPerSecond: null },
  };
  /** Null unless background tracking is on. */
  trackingNotice: TrackingNotice | null = null;
  readonly listeners = new Set<(result: LocationResult) => void>();

  async getCurrentPosition(): Promise<LocationResult> {
    return this.currentResult;
  }

  watchPosition(listener: (result: LocationResult) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async startBackgroundTracking(notice: TrackingNotice): Promise<void> {
    this.trackingNotice = notice;
  }

  async stopBackgroundTracking(): Promise<void> {
    this.trackingNotice = null;
  }

  emitResult(result: LocationResult): void {
    [...this.listeners].forEach(listener => listener(result));
  }
}
