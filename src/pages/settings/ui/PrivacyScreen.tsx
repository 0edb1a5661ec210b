import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { Screen, Section, SummaryPanel, Text } from '../../../shared/ui';
import { settingsLocales } from '../locales';

const TOPICS = ['tracking', 'sharing', 'backups', 'store'] as const;

export default function PrivacyScreen(): ReactNode {
  const t = useTranslate(settingsLocales);
  return (
    <Screen title={t('privacy')}>
      <SummaryPanel icon="interface-essential-lock-shield" title={t('privacySummary')} />
      {TOPICS.map(topic => (
        <Section key={topic} title={t(`privacy.${topic}.title`)}>
          <Text>{t(`privacy.${topic}.body`)}</Text>
        </Section>
      ))}
    </Screen>
  );
}
