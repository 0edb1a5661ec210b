import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import { Button, Notice, Screen, TextButton, useIsLargeText, useToast } from '../../../shared/ui';
import { lifetimeLocales } from '../locales';
import { usePurchase } from '../model/usePurchase';
import { LifetimeSummary } from './LifetimeSummary';
import { RedeemSheet } from './RedeemSheet';

export function OfferScreen({ highlightedToolId }: { highlightedToolId?: string }): ReactNode {
  const t = useTranslate(lifetimeLocales);
  const { billing } = useServices();
  const { showToast } = useToast();
  const isLargeText = useIsLargeText();
  const [submittedCode, setSubmittedCode] = useState('');
  const [isRedeemSheetOpen, setIsRedeemSheetOpen] = useState(false);
  const { price, isWaiting, refusal, buyLifetime, restoreLifetime, redeemCode } = usePurchase(() =>
    showToast({ message: t('unlocked') }),
  );
  const buyLabel = price === undefined ? t('buy') : t('buyForPrice', { price });

  function startRedemption(): void {
    if (billing.acceptsTypedCode) setIsRedeemSheetOpen(true);
    else redeemCode('');
  }

  function submitCode(code: string): void {
    setSubmittedCode(code);
    redeemCode(code);
  }

  const actions = (
    <View style={styles.actions}>
      {refusal && (
        <Notice message={t(refusal)} isError={refusal !== 'cancelled' && refusal !== 'pending'} />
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
    </View>
  );

  // At a large text size the actions can be taller than the screen, so they scroll.
  return (
    <Screen title={t('title')} backButton="close" footer={!isLargeText && actions}>
      <LifetimeSummary heading={t('offerHeading')} highlightedToolId={highlightedToolId}>
        {isLargeText && actions}
      </LifetimeSummary>
      {isRedeemSheetOpen && (
        <RedeemSheet
          initialCode={submittedCode}
          onRedeem={submitCode}
          onClose={() => setIsRedeemSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.lg,
    marginBottom: -spacing.sm,
  },
});
