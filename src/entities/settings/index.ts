export { hapticsSetting, isSetUpSetting, themeSetting } from './model/appSettings';
export { lastBackupSetting, type BackupSummary } from './model/lastBackup';
export {
  DISTANCE_UNITS,
  TEMPERATURE_UNITS,
  useUnits,
  WEIGHT_UNITS,
  type Units,
} from './model/units';
export {
  applyLanguage,
  applyStoredLanguage,
  LANGUAGE_CHOICES,
  languageSetting,
  type LanguageChoice,
} from './model/language';
