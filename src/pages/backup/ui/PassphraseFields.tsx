import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslate } from '../../../shared/i18n';
import { SecretField } from '../../../shared/ui';
import { backupLocales } from '../locales';
import { MIN_PASSPHRASE_LENGTH, type PassphraseForm } from '../model/passphraseForm';

const LENGTH_VALUES = { minLength: MIN_PASSPHRASE_LENGTH };

interface PassphraseFieldsProps {
  control: Control<PassphraseForm>;
  onSubmit: () => void;
}

export function PassphraseFields({ control, onSubmit }: PassphraseFieldsProps): ReactNode {
  const t = useTranslate(backupLocales);
  const passphrase = useController({
    control,
    name: 'passphrase',
    rules: { deps: 'confirmation' },
  });
  const confirmation = useController({ control, name: 'confirmation' });
  return (
    <>
      <SecretField
        label={t('key')}
        hint={t('keyHint', LENGTH_VALUES)}
        value={passphrase.field.value}
        onChangeText={passphrase.field.onChange}
        errorMessage={passphrase.fieldState.error && t('keyTooShort', LENGTH_VALUES)}
      />
      <SecretField
        label={t('repeatKey')}
        value={confirmation.field.value}
        onChangeText={confirmation.field.onChange}
        errorMessage={confirmation.fieldState.error && t('keysDiffer')}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
