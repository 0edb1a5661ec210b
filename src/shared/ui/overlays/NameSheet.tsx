import { useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../i18n';
import { Button } from '../controls/Button';
import { TextField } from '../fields/TextField';
import { Sheet, type SheetProps } from './Sheet';

export const MAX_NAME_LENGTH = 200;

interface NameSheetProps extends Pick<SheetProps, 'title' | 'onClose'> {
  initialName?: string;
  suffix?: string;
  maxLength?: number;
  /** Returns the reason why `name` cannot be used, if there is one. */
  validateName?: (name: string) => string | undefined;
  /** Receives the trimmed, non-empty name. The caller closes the sheet once it is saved. */
  onSubmit: (name: string) => void;
}

/** Names or renames one thing. */
export function NameSheet({ title, onClose, ...formProps }: NameSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <NameForm {...formProps} />
    </Sheet>
  );
}

function NameForm({
  initialName = '',
  suffix,
  maxLength = MAX_NAME_LENGTH,
  validateName,
  onSubmit,
}: Omit<NameSheetProps, keyof SheetProps>): ReactNode {
  const t = useTranslate(commonLocales);
  const [text, setText] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitName(): void {
    const name = text.trim();
    const validationMessage = name === '' ? t('nameRequired') : validateName?.(name);
    setErrorMessage(validationMessage);
    if (validationMessage === undefined) onSubmit(name);
  }

  return (
    <>
      <TextField
        label={t('name')}
        hasPrompt
        autoFocus
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        enterKeyHint="done"
        maxLength={maxLength}
        suffix={suffix}
        errorMessage={errorMessage}
      />
      <Button label={t('save')} onPress={submitName} />
    </>
  );
}
