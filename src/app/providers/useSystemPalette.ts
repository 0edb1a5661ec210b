import { useColorScheme } from 'react-native';
import { THEME_PALETTES, type ThemePalette } from '../../shared/theme';

export function useSystemPalette(): ThemePalette {
  return useColorScheme() === 'dark' ? THEME_PALETTES.ember : THEME_PALETTES.paper;
}
