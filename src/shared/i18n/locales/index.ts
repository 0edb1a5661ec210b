import { defineLocales } from '../translation';
import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import pt from './pt';
import ru from './ru';

export const commonLocales = defineLocales('common', { en, de, es, fr, pt, ru });
