import { defineLocales } from '../../../shared/i18n';
import en from './en';

export const musicLocales = defineLocales('music', { en });
