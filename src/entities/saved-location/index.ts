export { savedLocationSetting, type SavedLocation } from './model/savedLocation';
export { getZonedDate, isSupportedTimeZone } from './model/zonedDate';
