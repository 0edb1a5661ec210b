import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../../../shared/i18n';
import { useOpenRoute } from '../../../../shared/navigation';
import { createStyleHook, radii, sizes, spacing } from '../../../../shared/theme';
import {
  ClampedText,
  Icon,
  Notice,
  ListSheet,
  RadioRow,
  Text,
  Touchable,
} from '../../../../shared/ui';
import { lettersLocales } from '../../locales';
import { formatFingerprint } from '../../model/cardPayload';
import type { Correspondent } from '../../model/letter';

interface RecipientFieldProps {
  correspondents: Correspondent[];
  recipient: Correspondent | undefined;
  onChange: (correspondentId: string) => void;
}

/** Each row shows the fingerprint, because two cards can have the same label. */
function RecipientSheet({
  correspondents,
  recipient,
  onChange,
  onClose,
}: RecipientFieldProps & { onClose: () => void }): ReactNode {
  const t = useTranslate(lettersLocales);
  return (
    <ListSheet
      title={t('recipient')}
      onClose={onClose}
      items={correspondents}
      renderItem={({ id, label, publicKey }) => (
        <RadioRow
          title={label}
          subtitle={formatFingerprint(publicKey)}
          isSelected={id === recipient?.id}
          onPress={() => {
            onClose();
            onChange(id);
          }}
        />
      )}
    />
  );
}

export function RecipientField(props: RecipientFieldProps): ReactNode {
  const t = useTranslate(lettersLocales);
  const styles = useStyles();
  const openRoute = useOpenRoute();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (props.correspondents.length === 0) {
    const action = { label: t('scanCard'), onPress: () => openRoute({ name: 'LetterScan' }) };
    return <Notice message={t('noPeople')} action={action} />;
  }
  const recipientLabel = props.recipient?.label ?? t('chooseRecipient');
  return (
    <>
      <Touchable
        label={`${t('direction.out')}, ${recipientLabel}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.field}
      >
        <Text color="secondaryText">{t('direction.out')}</Text>
        <ClampedText variant="rowTitle" numberOfLines={1} style={styles.value}>
          {recipientLabel}
        </ClampedText>
        <Icon name="chevron-down" color="secondaryText" />
      </Touchable>
      {isSheetOpen && <RecipientSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  value: { flex: 1 },
}));
