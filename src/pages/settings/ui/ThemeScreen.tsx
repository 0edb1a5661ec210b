import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themeSetting } from '../../../entities/settings';
import { useTranslate } from '../../../shared/i18n';
import { useSetting } from '../../../shared/storage';
import { spacing, THEME_IDS, THEME_PALETTES, ThemeContext } from '../../../shared/theme';
import { Screen, Section, SwitchRow } from '../../../shared/ui';
import { settingsLocales } from '../locales';
import { ThemeSwatch } from './ThemeSwatch';

const THEME_GROUPS = [
  { titleKey: 'lightThemes', themeIds: THEME_IDS.filter(id => !THEME_PALETTES[id].isDark) },
  { titleKey: 'darkThemes', themeIds: THEME_IDS.filter(id => THEME_PALETTES[id].isDark) },
] as const;

export default function ThemeScreen(): ReactNode {
  const t = useTranslate(settingsLocales);
  const [selectedId, setSelectedId] = useSetting(themeSetting);
  const systemThemeId = useContext(ThemeContext).isDark ? 'ember' : 'paper';
  return (
    <Screen title={t('theme')}>
      <SwitchRow
        title={t('followPhone')}
        subtitle={t('followPhoneDetail')}
        isOn={selectedId === 'system'}
        onChange={isOn => setSelectedId(isOn ? 'system' : systemThemeId)}
      />
      {THEME_GROUPS.map(({ titleKey, themeIds }) => (
        <Section key={titleKey} title={t(titleKey)}>
          <View role="radiogroup" style={styles.grid}>
            {themeIds.map(themeId => (
              <ThemeContext key={themeId} value={THEME_PALETTES[themeId]}>
                <ThemeSwatch
                  name={t(`theme.${themeId}`)}
                  isSelected={themeId === selectedId}
                  onPress={() => setSelectedId(themeId)}
                />
              </ThemeContext>
            ))}
          </View>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
});
