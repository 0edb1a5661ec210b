import { defineLocales } from '../../../shared/i18n';
import de from './de';
import en from './en';

export const sunLocales = defineLocales('sun', { en, de });
