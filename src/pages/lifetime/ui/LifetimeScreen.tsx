import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEntitlement } from '../../../entities/entitlement';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { Icon, Panel, QueryScreen, Screen, Text } from '../../../shared/ui';
import { lifetimeLocales } from '../locales';
import { LifetimeSummary } from './LifetimeSummary';
import { OfferScreen } from './OfferScreen';

export default function LifetimeScreen(): ReactNode {
  const t = useTranslate(lifetimeLocales);
  const { formatDate } = useFormatter();
  const entitlement = useEntitlement();
  if (entitlement.data === null) return <OfferScreen />;
  return (
    <QueryScreen title={t('title')} query={entitlement}>
      {({ since }) => (
        <Screen
          title={t('title')}
          backButton="close"
          footer={
            <Panel style={styles.receipt}>
              <Icon name="interface-essential-crown" size={32} />
              <Text variant="rowTitle" style={styles.receiptText}>
                {t('ownedSince', { date: formatDate(new Date(since), 'dayMonthYear') })}
              </Text>
            </Panel>
          }
        >
          <LifetimeSummary heading={t('ownedHeading')} />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  receipt: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  receiptText: { flex: 1 },
});
