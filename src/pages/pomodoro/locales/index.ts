import { defineLocales } from '../../../shared/i18n';
import de from './de';
import en from './en';

export const pomodoroLocales = defineLocales('pomodoro', { en, de });
