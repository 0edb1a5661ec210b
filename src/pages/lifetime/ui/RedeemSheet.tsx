import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { Button, Sheet, TextField } from '../../../shared/ui';
import { lifetimeLocales } from '../locales';

const MAX_CODE_LENGTH = 100;

function RedeemForm({ onSubmit }: { onSubmit: (code: string) => void }): ReactNode {
  const t = useTranslate(lifetimeLocales);
  const [text, setText] = useState('');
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
      />
      <Button label={t('redeem')} isDisabled={code === ''} onPress={() => onSubmit(code)} />
    </>
  );
}

interface RedeemSheetProps {
  onRedeem: (code: string) => void;
  onClose: () => void;
}

export function RedeemSheet({ onRedeem, onClose }: RedeemSheetProps): ReactNode {
  const t = useTranslate(lifetimeLocales);
  return (
    <Sheet title={t('redeemCode')} onClose={onClose}>
      <RedeemForm
        onSubmit={code => {
          onClose();
          onRedeem(code);
        }}
      />
    </Sheet>
  );
}
