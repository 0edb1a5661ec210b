export { LocationPrompt } from './ui/LocationPrompt';
export { LocationRows } from './ui/LocationRows';
export { LocationSheet } from './ui/LocationSheet';
export { useCoordinatesText } from './ui/useCoordinatesText';
export { formatTimeZone } from './model/timeZones';
