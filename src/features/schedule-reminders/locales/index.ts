import { defineLocales } from '../../../shared/i18n';
import de from './de';
import en from './en';

export const schedulerLocales = defineLocales('scheduleReminders', { en, de });
