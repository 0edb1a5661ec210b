import { defineLocales } from '../../../shared/i18n';
import de from './de';
import en from './en';

export const notesLocales = defineLocales('notes', { en, de });
