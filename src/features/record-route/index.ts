export { isTimeOnly, TARGET_BY_KIND, type GpsStatus } from './model/gpsTracker';
export type { Recording } from './model/recorder';
export { useRecorderAction, useRecorderState, useRecordingRecovery } from './model/recorderHooks';
