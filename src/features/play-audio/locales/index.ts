import { defineLocales } from '../../../shared/i18n';
import en from './en';

export const playbackLocales = defineLocales('playback', { en });
