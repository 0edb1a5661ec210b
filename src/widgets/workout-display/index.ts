export { BlockColumns } from './ui/BlockColumns';
export { RecorderScreen } from './ui/RecorderScreen';
export { RouteMap } from './ui/RouteMap';
export { TotalsRow } from './ui/TotalsRow';
export { useRecordingPanel } from './ui/useRecordingPanel';
export { useWorkoutFormatter } from './ui/useWorkoutFormatter';
export { WeekPanel } from './ui/WeekPanel';
export { WorkoutRow } from './ui/WorkoutRow';
