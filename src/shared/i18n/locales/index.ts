import { defineLocales } from '../translation';
import de from './de';
import en from './en';

export const commonLocales = defineLocales('common', { en, de });
