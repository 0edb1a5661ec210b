import {
  useCallback,
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  applyLanguage,
  hapticsSetting,
  languageSetting,
  themeSetting,
} from '../../entities/settings';
import { createFormatter, FormatterContext, useLanguage } from '../../shared/i18n';
import { useServices, type HapticEffect } from '../../shared/services';
import { useSetting } from '../../shared/storage';
import { THEME_PALETTES, ThemeContext } from '../../shared/theme';
import { HapticsContext } from '../../shared/ui';
import { useRegionSettings } from './useRegionSettings';
import { useSystemPalette } from './useSystemPalette';

/** Applies the user's theme, haptics, language and regional formats to `children`. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, haptics } = useServices();
  const [themeId] = useSetting(themeSetting);
  const [areHapticsOn] = useSetting(hapticsSetting);
  const systemPalette = useSystemPalette();
  const regionSettings = useRegionSettings();
  const [languageChoice] = useSetting(languageSetting);
  const language = useLanguage();
  useLayoutEffect(
    () => applyLanguage(languageChoice, regionSettings),
    [languageChoice, regionSettings],
  );

  const formatter = useMemo(
    () => createFormatter(language, regionSettings, clock),
    [clock, language, regionSettings],
  );
  const playHaptic = useCallback(
    (effect: HapticEffect) => {
      if (areHapticsOn) haptics.playEffect(effect);
    },
    [areHapticsOn, haptics],
  );

  return (
    <ThemeContext value={themeId === 'system' ? systemPalette : THEME_PALETTES[themeId]}>
      <HapticsContext value={playHaptic}>
        <FormatterContext value={formatter}>{children}</FormatterContext>
      </HapticsContext>
    </ThemeContext>
  );
}
