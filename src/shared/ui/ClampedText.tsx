import type { ComponentProps, ReactNode } from 'react';
import { Text } from './Text';
import { useIsLargeText } from './useFontScale';

interface ClampedTextProps extends ComponentProps<typeof Text> {
  /** At the default text size. */
  numberOfLines: number;
}

/** Truncated text. At a large text size its line limit doubles, so it shows as many words. */
export function ClampedText({ numberOfLines, ...textProps }: ClampedTextProps): ReactNode {
  const isLargeText = useIsLargeText();
  return <Text {...textProps} numberOfLines={isLargeText ? 2 * numberOfLines : numberOfLines} />;
}
