import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { Button, Sheet, TextField } from '../../../shared/ui';
import { lifetimeLocales } from '../locales';

const MAX_CODE_LENGTH = 100;

interface RedeemFormProps {
  initialCode: string;
  onSubmit: (code: string) => void;
}

function RedeemForm({ initialCode, onSubmit }: RedeemFormProps): ReactNode {
  const t = useTranslate(lifetimeLocales);
  const [text, setText] = useState(initialCode);
  const code = text.replace(/\s/g, '').toUpperCase();
  return (
    <>
      <TextField
        label={t('code')}
        hasPrompt
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_CODE_LENGTH}
        value={text}
        onChangeText={setText}
        enterKeyHint="done"
        onSubmitEditing={() => code !== '' && onSubmit(code)}
      />
      <Button label={t('redeem')} isDisabled={code === ''} onPress={() => onSubmit(code)} />
    </>
  );
}

interface RedeemSheetProps {
  /** A refused code, so that the user can correct it. */
  initialCode: string;
  onRedeem: (code: string) => void;
  onClose: () => void;
}

export function RedeemSheet({ initialCode, onRedeem, onClose }: RedeemSheetProps): ReactNode {
  const t = useTranslate(lifetimeLocales);
  return (
    <Sheet title={t('redeemCode')} onClose={onClose}>
      <RedeemForm
        initialCode={initialCode}
        onSubmit={code => {
          onClose();
          onRedeem(code);
        }}
      />
    </Sheet>
  );
}
