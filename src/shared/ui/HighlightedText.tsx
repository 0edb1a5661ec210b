import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { splitMatches } from '../lib';
import { createStyleHook } from '../theme';

interface HighlightedTextProps {
  text: string;
  searchText?: string;
}

/** The content of a `Text`, with the words of `searchText` inverted. */
export function HighlightedText({ text, searchText = '' }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  if (searchText === '') return text;
  return splitMatches(text, searchText).map((segment, index) => (
    <NativeText key={index} style={segment.isMatch && styles.match}>
      {segment.text}
    </NativeText>
  ));
}

const useStyles = createStyleHook(colors => ({
  match: { color: colors.background, backgroundColor: colors.text },
}));
