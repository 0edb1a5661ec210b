import { z } from 'zod';
import { LANGUAGES, selectLanguage, setLanguage } from '../../../shared/i18n';
import type { RegionSettings, Services } from '../../../shared/services';
import { defineSetting, getStorage, readSetting } from '../../../shared/storage';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

export const languageSetting = defineSetting('app.language', z.enum(LANGUAGE_CHOICES), 'system');

export function applyLanguage(choice: LanguageChoice, { languageCodes }: RegionSettings): void {
  setLanguage(choice === 'system' ? selectLanguage(languageCodes) : choice);
}

/** For handlers that build text while no screen is mounted. */
export async function applyStoredLanguage(services: Services): Promise<void> {
  const { mainStore } = await getStorage(services);
  applyLanguage(
    await readSetting(mainStore.database, languageSetting),
    services.region.getSettings(),
  );
}
