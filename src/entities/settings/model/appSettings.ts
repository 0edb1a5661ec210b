import { z } from 'zod';
import { defineSetting } from '../../../shared/storage';
import { THEME_IDS } from '../../../shared/theme/themes';

export const themeSetting = defineSetting('app.theme', z.enum(['system', ...THEME_IDS]), 'system');

export const hapticsSetting = defineSetting('app.haptics', z.boolean(), true);

export const isSetUpSetting = defineSetting('app.isSetUp', z.boolean(), false);
