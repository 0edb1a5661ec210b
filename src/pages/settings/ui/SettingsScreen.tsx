import type { ReactNode } from 'react';
import { version } from '../../../../package.json';
import { useEntitlement } from '../../../entities/entitlement';
import { hapticsSetting, themeSetting, useUnits } from '../../../entities/settings';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { useSetting } from '../../../shared/storage';
import { ListRow, Screen, Section, SwitchRow, Text } from '../../../shared/ui';
import { settingsLocales } from '../locales';
import { BackupSection } from './BackupSection';
import { LanguageRow } from './LanguageRow';

export function SettingsScreen(): ReactNode {
  const t = useTranslate(settingsLocales);
  const { navigate } = useAppNavigation();
  const { formatDate } = useFormatter();
  const { data: entitlement } = useEntitlement();
  const [themeId] = useSetting(themeSetting);
  const [areHapticsOn, setAreHapticsOn] = useSetting(hapticsSetting);
  const [{ distance, weight, temperature }] = useUnits();

  const lifetimeStatus = entitlement
    ? t('lifetimeOwned', { date: formatDate(new Date(entitlement.since), 'dayMonthYear') })
    : t('lifetimeOffer');

  return (
    <Screen title={t('title')} backButton="none">
      <ListRow
        icon="crown"
        title={t('lifetime')}
        subtitle={lifetimeStatus}
        onPress={() => navigate('Lifetime')}
      />
      <BackupSection />
      <Section title={t('lookAndFeel')}>
        <ListRow
          icon="colors-swatch"
          title={t('theme')}
          value={t(`theme.${themeId}`)}
          onPress={() => navigate('Theme')}
        />
        <LanguageRow />
        <ListRow
          icon="scale"
          title={t('units')}
          value={[distance, weight, temperature].map(unit => t(`symbol.${unit}`)).join(', ')}
          onPress={() => navigate('Units')}
        />
        <SwitchRow
          icon="vibrate"
          title={t('haptics')}
          isOn={areHapticsOn}
          onChange={setAreHapticsOn}
        />
      </Section>
      <Section title={t('about')}>
        <ListRow icon="shield" title={t('privacy')} onPress={() => navigate('Privacy')} />
        <ListRow icon="info-box" title={t('licenses')} onPress={() => navigate('Licenses')} />
      </Section>
      <Text variant="metadata" color="secondaryText">
        {t('version', { version })}
      </Text>
    </Screen>
  );
}
