import { defineLocales } from '../../../shared/i18n';
import de from './de';
import en from './en';

export const unlockVaultLocales = defineLocales('unlockVault', { en, de });
