import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../shared/i18n';
import { createStyleHook, fonts, radii, spacing } from '../../shared/theme';
import { Icon, Text, Touchable } from '../../shared/ui';
import { appLocales } from '../locales';
import { TABS } from './tabs';

const MAX_LABEL_FONT_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useTranslate(appLocales);
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.root, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {TABS.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={name}
            label={t(name)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={icon} color={isSelected ? 'background' : 'secondaryText'} />
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={styles.label}
            >
              {t(name)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flexDirection: 'row', paddingTop: 6, backgroundColor: colors.background },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  indicator: {
    paddingHorizontal: 14,
    paddingVertical: 3,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  selectedIndicator: { backgroundColor: colors.text },
  label: { fontFamily: fonts.semiBold, fontSize: 11 },
}));
