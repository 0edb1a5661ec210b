import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getPassphraseLength } from '../../../shared/crypto';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import {
  Button,
  Icon,
  Notice,
  Screen,
  SecretField,
  Text,
  useIsLargeText,
} from '../../../shared/ui';
import { layersLocales } from '../locales';
import { MIN_PASSPHRASE_LENGTH } from '../model/layerStore';

const MIN_HEIGHT_FOR_LARGE_ICON = 700;
const LENGTH_VALUES = { length: MIN_PASSPHRASE_LENGTH };

function Introduction(): ReactNode {
  const t = useTranslate(layersLocales);
  const { height } = useWindowDimensions();
  return (
    <View style={styles.introduction}>
      <Icon name="design-layer" size={height < MIN_HEIGHT_FOR_LARGE_ICON ? 48 : 96} />
      <Text variant="subheading" align="center">
        {t('heading')}
      </Text>
      <Text variant="small" color="secondaryText" align="center">
        {t('introduction')}
      </Text>
    </View>
  );
}

interface PassphraseScreenProps {
  unlockLayer: (passphrase: string) => Promise<void>;
}

export function PassphraseScreen({ unlockLayer }: PassphraseScreenProps): ReactNode {
  const t = useTranslate(layersLocales);
  const tCommon = useTranslate(commonLocales);
  const { appLifecycle } = useServices();
  // Large text would push the field off the screen, so the introduction then follows it.
  const isLargeText = useIsLargeText();
  const [passphrase, setPassphrase] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const unlock = useMutation({ mutationFn: unlockLayer });
  const isTooShort = getPassphraseLength(passphrase) < MIN_PASSPHRASE_LENGTH;

  // A passphrase left in the field would open the layer for whoever holds the phone next.
  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        if (state === 'background') setPassphrase('');
      }),
    [appLifecycle],
  );

  function submitPassphrase(): void {
    setWasSubmitted(true);
    if (!isTooShort && !unlock.isPending) unlock.mutate(passphrase);
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="key"
          label={tCommon('open')}
          isDisabled={unlock.isPending}
          onPress={submitPassphrase}
        />
      }
    >
      {!isLargeText && <Introduction />}
      <SecretField
        label={t('key')}
        hasPrompt
        enterKeyHint="go"
        hint={t('keyPlaceholder', LENGTH_VALUES)}
        value={passphrase}
        onChangeText={setPassphrase}
        onSubmitEditing={submitPassphrase}
        errorMessage={wasSubmitted && isTooShort ? t('keyTooShort', LENGTH_VALUES) : undefined}
      />
      <Notice message={t('recoveryWarning')} />
      {isLargeText && <Introduction />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
