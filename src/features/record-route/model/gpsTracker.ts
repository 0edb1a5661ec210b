import type { RouteKind } from '../../../entities/workout';
import { getTranslate } from '../../../shared/i18n';
import type { RouteTarget } from '../../../shared/navigation';
import type { LocationFix, LocationResult, Services } from '../../../shared/services';
import { recorderLocales } from '../locales';
import { MAX_ACCURACY_METERS } from './fixRules';

// Both systems blur an approximate location by more than this.
const MIN_APPROXIMATE_ACCURACY_METERS = 1000;

export const TARGET_BY_KIND: Record<RouteKind, RouteTarget> = {
  run: { name: 'Run' },
  cycling: { name: 'Cycling' },
};

type TimeOnlyStatus = 'approximate' | 'denied' | 'unavailable';

export type GpsStatus = 'searching' | 'good' | 'weak' | TimeOnlyStatus;

/** True if no route can be recorded until the user changes a setting. */
export function isTimeOnly(status: GpsStatus): status is TimeOnlyStatus {
  return status === 'approximate' || status === 'denied' || status === 'unavailable';
}

export interface GpsState {
  status: GpsStatus;
  /** The time at which `status` was last reported. */
  reportedAt: number;
  /** True if the system refused to keep the recording running in the background. */
  isForegroundOnly: boolean;
}

export const INITIAL_GPS_STATE: GpsState = {
  status: 'searching',
  reportedAt: 0,
  isForegroundOnly: false,
};

export type TrackerServices = Pick<Services, 'clock' | 'location' | 'permissions'>;

function getGpsStatus(result: LocationResult): GpsStatus {
  if (result.status === 'timeout') return 'searching';
  if (result.status !== 'located') return result.status;
  if (result.fix.accuracyMeters >= MIN_APPROXIMATE_ACCURACY_METERS) return 'approximate';
  return result.fix.accuracyMeters <= MAX_ACCURACY_METERS ? 'good' : 'weak';
}

/** Owns the position watch and the background service. */
export class GpsTracker {
  private unsubscribe: (() => void) | null = null;
  private isForegroundOnly = false;

  constructor(
    private readonly services: TrackerServices,
    private readonly onStateChange: (state: GpsState) => void,
    private readonly onFix: (fix: LocationFix) => void,
  ) {}

  /** Replaces a running watch, because Android chooses its provider when a watch starts. */
  async startTracking(kind: RouteKind): Promise<void> {
    const { location, permissions } = this.services;
    if ((await permissions.getStatus('location')) !== 'granted') return this.reportStatus('denied');

    const t = getTranslate(recorderLocales);
    const [backgroundResult] = await Promise.allSettled([
      location.startBackgroundTracking({
        channelName: t('channelName'),
        title: t(`recording.${kind}`),
        body: t('recordingHint'),
        targetJson: JSON.stringify(TARGET_BY_KIND[kind]),
      }),
    ]);
    this.isForegroundOnly = backgroundResult.status === 'rejected';
    this.reportStatus('searching');

    this.unsubscribe?.();
    this.unsubscribe = location.watchPosition(result => {
      this.reportStatus(getGpsStatus(result));
      if (result.status === 'located') this.onFix(result.fix);
    });
  }

  async stopTracking(): Promise<void> {
    if (!this.unsubscribe) return;
    this.unsubscribe();
    this.unsubscribe = null;
    await this.services.location.stopBackgroundTracking();
  }

  private reportStatus(status: GpsStatus): void {
    const { isForegroundOnly, services } = this;
    this.onStateChange({ status, reportedAt: services.clock.getTime(), isForegroundOnly });
  }
}
