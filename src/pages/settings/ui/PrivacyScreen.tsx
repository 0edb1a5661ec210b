import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { Icon, Panel, Screen, Section, Text } from '../../../shared/ui';
import { settingsLocales } from '../locales';

const TOPICS = ['tracking', 'sharing', 'backups', 'store'] as const;

export default function PrivacyScreen(): ReactNode {
  const t = useTranslate(settingsLocales);
  return (
    <Screen title={t('privacy')}>
      <Panel style={styles.summary}>
        <Icon name="interface-essential-lock-shield" size={48} />
        <Text variant="rowTitle" style={styles.summaryText}>
          {t('privacySummary')}
        </Text>
      </Panel>
      {TOPICS.map(topic => (
        <Section key={topic} title={t(`privacy.${topic}.title`)}>
          <Text>{t(`privacy.${topic}.body`)}</Text>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.xs,
  },
  summaryText: { flex: 1 },
});
