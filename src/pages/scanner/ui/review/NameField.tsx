import type { ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import {
  MAX_NAME_LENGTH,
  TextField,
  useIsLargeText,
  useTextScaledWidth,
} from '../../../../shared/ui';

// The window width, at the default text size, that fits every default name beside the extension.
const MIN_WIDTH_FOR_EXTENSION = 340;

interface NameFieldProps {
  placeholder: string;
  value: string;
  onChange: (name: string) => void;
}

export function NameField({ onChange, ...inputProps }: NameFieldProps): ReactNode {
  const t = useTranslate(commonLocales);
  const isLargeText = useIsLargeText();
  const scaledWidth = useTextScaledWidth();
  return (
    <TextField
      {...inputProps}
      label={t('name')}
      isLabelHidden
      hasPrompt={!isLargeText}
      suffix={scaledWidth < MIN_WIDTH_FOR_EXTENSION ? undefined : '.pdf'}
      multiline={isLargeText}
      submitBehavior="blurAndSubmit"
      selectTextOnFocus
      enterKeyHint="done"
      maxLength={MAX_NAME_LENGTH}
      onChangeText={text => onChange(text.replace(/\n/g, ' '))}
    />
  );
}
