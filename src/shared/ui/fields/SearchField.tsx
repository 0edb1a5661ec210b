import type { ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../i18n';
import { IconButton } from '../controls/IconButton';
import { useIsLargeText } from '../useFontScale';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** Also the placeholder, except at a large text size, where only one word fits. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const t = useTranslate(commonLocales);
  const isLargeText = useIsLargeText();
  const clearButton = (
    <IconButton icon="close" label={t('clearSearch')} onPress={() => props.onChangeText('')} />
  );
  return (
    <TextField
      {...props}
      isLabelHidden
      hasPrompt
      role="searchbox"
      placeholder={isLargeText ? t('search') : props.label}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={props.value !== '' && clearButton}
    />
  );
}
