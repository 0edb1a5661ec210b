import type { ReactNode } from 'react';
import { useEntitlement } from '../../../entities/entitlement';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { QueryScreen, Screen, SummaryPanel } from '../../../shared/ui';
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
        <Screen title={t('title')} backButton="close">
          <LifetimeSummary heading={t('ownedHeading')}>
            <SummaryPanel
              icon="interface-essential-crown"
              title={t('ownedSince', { date: formatDate(new Date(since), 'dayMonthYear') })}
            />
          </LifetimeSummary>
        </Screen>
      )}
    </QueryScreen>
  );
}
