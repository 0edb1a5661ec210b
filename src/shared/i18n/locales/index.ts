import { defineLocales } from '../translation';
import en from './en';

export const commonLocales = defineLocales('common', { en });
