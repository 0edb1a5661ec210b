import { useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { createStyleHook, sizes, spacing, typography } from '../../../shared/theme';
import { useInputAppearance } from '../../../shared/ui';
import { noteBrowserLocales } from '../locales';

const MAX_TITLE_LENGTH = 300;

interface TitleInputProps {
  initialTitle: string;
  onChangeTitle: (title: string) => void;
  onSubmit: () => void;
}

/** One line of text that wraps. Return moves on to the note's text. */
export function TitleInput({ initialTitle, onChangeTitle, onSubmit }: TitleInputProps): ReactNode {
  const t = useTranslate(noteBrowserLocales);
  const styles = useStyles();
  const appearance = useInputAppearance();
  const [title, setTitle] = useState(initialTitle);

  function changeTitle(text: string): void {
    const singleLine = text.replace(/[\r\n]+/g, ' ');
    setTitle(singleLine);
    onChangeTitle(singleLine);
  }

  return (
    <TextInput
      {...appearance}
      aria-label={t('noteTitle')}
      placeholder={t('noteTitle')}
      value={title}
      onChangeText={changeTitle}
      onSubmitEditing={onSubmit}
      maxLength={MAX_TITLE_LENGTH}
      multiline
      blurOnSubmit
      scrollEnabled={false}
      enterKeyHint="next"
      style={styles.input}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  input: {
    ...typography.heading,
    minHeight: sizes.touchTarget,
    marginBottom: -6,
    paddingHorizontal: 0,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    color: colors.text,
  },
}));
