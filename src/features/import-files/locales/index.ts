import { defineLocales } from '../../../shared/i18n';
import de from './de';
import en from './en';

export const importFilesLocales = defineLocales('importFiles', { en, de });
