import { defineLocales } from '../../../shared/i18n';
import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import pt from './pt';
import ru from './ru';

export const readingListLocales = defineLocales('readingList', { en, de, es, fr, pt, ru });
