import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import { Button, Notice, Screen, TextButton, useToast } from '../../../shared/ui';
import { lifetimeLocales } from '../locales';
import { usePurchase } from '../model/usePurchase';
import { LifetimeSummary } from './LifetimeSummary';
import { RedeemSheet } from './RedeemSheet';

export function OfferScreen({ highlightedToolId }: { highlightedToolId?: string }): ReactNode {
  const t = useTranslate(lifetimeLocales);
  const { billing } = useServices();
  const { showToast } = useToast();
  const [isRedeemSheetOpen, setIsRedeemSheetOpen] = useState(false);
  const { price, isWaiting, refusal, buyLifetime, restoreLifetime, redeemCode } = usePurchase(() =>
    showToast({ message: t('unlocked') }),
  );
  const buyLabel = price === undefined ? t('buy') : t('buyForPrice', { price });

  function startRedemption(): void {
    if (billing.acceptsTypedCode) setIsRedeemSheetOpen(true);
    else redeemCode('');
  }

  return (
    <Screen
      title={t('title')}
      backButton="close"
      footer={
        <>
          {refusal && (
            <Notice
              message={t(refusal)}
              isError={refusal !== 'cancelled' && refusal !== 'pending'}
            />
          )}
          <Button
            label={isWaiting ? t('waitingForStore') : buyLabel}
            isDisabled={isWaiting}
            onPress={buyLifetime}
          />
          <View style={styles.links}>
            <TextButton label={t('restore')} isDisabled={isWaiting} onPress={restoreLifetime} />
            <TextButton label={t('redeemCode')} isDisabled={isWaiting} onPress={startRedemption} />
          </View>
        </>
      }
    >
      <LifetimeSummary heading={t('offerHeading')} highlightedToolId={highlightedToolId} />
      {isRedeemSheetOpen && (
        <RedeemSheet onRedeem={redeemCode} onClose={() => setIsRedeemSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.lg,
    marginBottom: -spacing.sm,
  },
});
