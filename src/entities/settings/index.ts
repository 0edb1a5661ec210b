export { hapticsSetting, isSetUpSetting, themeSetting } from './model/appSettings';
export { lastBackupSetting, type BackupSummary } from './model/lastBackup';
export {
  DISTANCE_UNITS,
  TEMPERATURE_UNITS,
  useUnits,
  WEIGHT_UNITS,
  type Units,
} from './model/units';
