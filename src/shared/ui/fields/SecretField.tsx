import { useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../i18n';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** A masked field for a password or key, which the keyboard neither corrects nor suggests. */
export function SecretField(props: TextFieldProps): ReactNode {
  const t = useTranslate(commonLocales);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off' : 'eye'}
          label={t(isRevealed ? 'hideText' : 'showText')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
