import { defineLocales } from '../../../shared/i18n';
import de from './de';
import en from './en';

export const timerDisplayLocales = defineLocales('timerDisplay', { en, de });
