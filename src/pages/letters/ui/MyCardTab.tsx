import clamp from 'lodash-es/clamp';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useWakeLock } from '../../../shared/navigation';
import { FIXED_COLORS, radii, spacing } from '../../../shared/theme';
import { Button, MessageState, Panel, QueryContent, Text, useConfirm } from '../../../shared/ui';
import { lettersLocales } from '../locales';
import { formatCardPayload } from '../model/cardPayload';
import type { Card } from '../model/letter';
import { SecretKeyUnavailableError } from '../model/letterErrors';
import { useMyCard } from '../model/letterQueries';
import { renameMyCard, replaceMyCard } from '../model/myCard';
import { CardIdentity } from './CardIdentity';
import { ScanCardButton } from './ScanCardButton';
import { useLettersMutation } from './useLettersMutation';

const CARD_WIDTH = 314;
const MIN_CODE_SIZE = 148;
const MAX_CODE_SIZE = 222;
// At these shares of the window, the whole card shows without scrolling on a small phone.
const CODE_HEIGHT_FRACTION = 0.27;
const CODE_WIDTH_FRACTION = 0.6;
// Below this window height, the hint fits under the card only with less spacing.
const COMPACT_WINDOW_HEIGHT = 660;
// A QR code needs a quiet zone of 4 modules, and a card's code is at least 37 modules wide.
const QUIET_ZONE_FRACTION = 4 / 37;

function MyCardView({ card }: { card: Card }): ReactNode {
  const t = useTranslate(lettersLocales);
  const { width, height } = useWindowDimensions();
  const fittingSize = Math.min(height * CODE_HEIGHT_FRACTION, width * CODE_WIDTH_FRACTION);
  const codeSize = clamp(Math.round(fittingSize), MIN_CODE_SIZE, MAX_CODE_SIZE);
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  useWakeLock(true);

  return (
    <ScrollView contentContainerStyle={[styles.content, isCompact && styles.compactContent]}>
      <Panel style={[styles.panel, isCompact && styles.compactPanel]}>
        <View
          accessible
          role="img"
          aria-label={t('cardCode')}
          style={[styles.quietZone, { padding: Math.ceil(codeSize * QUIET_ZONE_FRACTION) }]}
        >
          <QRCode
            value={formatCardPayload(card)}
            size={codeSize}
            color={FIXED_COLORS.ink}
            backgroundColor={FIXED_COLORS.paper}
          />
        </View>
        <CardIdentity card={card} saveLabel={renameMyCard} />
      </Panel>
      <Text variant="small" color="secondaryText" align="center" style={styles.hint}>
        {t('cardHint')}
      </Text>
    </ScrollView>
  );
}

function KeyUnavailableState({ onRetry }: { onRetry: () => void }): ReactNode {
  const t = useTranslate(lettersLocales);
  const tCommon = useTranslate(commonLocales);
  const confirm = useConfirm();
  const { mutate: replaceCard } = useLettersMutation(replaceMyCard);

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('replaceCardTitle'),
      message: t('replaceCardMessage'),
      confirmLabel: t('replace'),
      isDestructive: true,
    });
    if (isConfirmed) replaceCard();
  }

  return (
    <MessageState icon="interface-essential-key-lock" message={t('keyUnavailable')}>
      <Button label={tCommon('tryAgain')} onPress={onRetry} />
      <Button variant="danger" label={t('replaceCard')} onPress={confirmReplacement} />
    </MessageState>
  );
}

/** A scan needs the secret key, so it is not offered while the card fails to load. */
export function MyCardFooter(): ReactNode {
  return !useMyCard().isError && <ScanCardButton />;
}

export function MyCardTab(): ReactNode {
  const query = useMyCard();
  if (query.error instanceof SecretKeyUnavailableError) {
    return <KeyUnavailableState onRetry={query.refetch} />;
  }
  return <QueryContent query={query}>{card => <MyCardView card={card} />}</QueryContent>;
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.xl, padding: spacing.gutter },
  panel: {
    width: '100%',
    maxWidth: CARD_WIDTH,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
  },
  compactContent: { gap: spacing.md, paddingVertical: spacing.sm },
  compactPanel: { gap: 0, padding: spacing.md },
  quietZone: { borderRadius: radii.thumbnail, backgroundColor: FIXED_COLORS.paper },
  hint: { maxWidth: CARD_WIDTH },
});
