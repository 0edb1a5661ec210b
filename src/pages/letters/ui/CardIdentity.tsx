import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SqlExecutor } from '../../../shared/database';
import { useTranslate } from '../../../shared/i18n';
import { sizes, spacing } from '../../../shared/theme';
import { Icon, Text, Touchable } from '../../../shared/ui';
import { lettersLocales } from '../locales';
import { formatFingerprint } from '../model/cardPayload';
import type { Card } from '../model/letter';
import { RenameCardSheet } from './RenameCardSheet';

interface CardIdentityProps {
  card: Card;
  saveLabel: (database: SqlExecutor, label: string) => Promise<void>;
}

/** A card's label, which a tap renames, above its fingerprint. */
export function CardIdentity({ card, saveLabel }: CardIdentityProps): ReactNode {
  const t = useTranslate(lettersLocales);
  const [isRenaming, setIsRenaming] = useState(false);
  const fingerprint = formatFingerprint(card.publicKey);
  return (
    <View style={styles.root}>
      <Touchable
        label={t('renameCard', { name: card.label })}
        onPress={() => setIsRenaming(true)}
        style={styles.labelButton}
      >
        <Text variant="subheading" align="center" style={styles.label}>
          {card.label}
        </Text>
        <Icon name="pencil" />
      </Touchable>
      <Text
        variant="small"
        color="secondaryText"
        align="center"
        aria-label={t('fingerprint', { fingerprint })}
      >
        {fingerprint}
      </Text>
      {isRenaming && (
        <RenameCardSheet card={card} saveLabel={saveLabel} onClose={() => setIsRenaming(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { alignSelf: 'stretch' },
  labelButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
