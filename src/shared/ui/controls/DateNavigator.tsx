import upperFirst from 'lodash-es/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonLocales, useTranslate } from '../../i18n';
import { sizes } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useIsLargeText } from '../useFontScale';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface DateNavigatorProps {
  unit: 'day' | 'month' | 'year';
  title: string;
  onStep: (offset: -1 | 1) => void;
  onTitlePress?: () => void;
  isNextDisabled?: boolean;
}

/** A day, month or year between a previous and a next button. */
export function DateNavigator({
  unit,
  title,
  onStep,
  onTitlePress,
  isNextDisabled,
}: DateNavigatorProps): ReactNode {
  const t = useTranslate(commonLocales);
  const isLargeText = useIsLargeText();
  const titleText = (
    <Text variant="button" align="center" aria-live="polite" style={styles.titleText}>
      {upperFirst(title)}
    </Text>
  );
  return (
    <View style={styles.root}>
      <IconButton icon="chevron-left" label={t(`previous.${unit}`)} onPress={() => onStep(-1)} />
      {onTitlePress ? (
        <Touchable label={title} onPress={onTitlePress} style={styles.title}>
          {titleText}
          {!isLargeText && <Icon name="chevron-down" color="secondaryText" />}
        </Touchable>
      ) : (
        <View style={styles.title}>{titleText}</View>
      )}
      <IconButton
        icon="chevron-right"
        label={t(`next.${unit}`)}
        isDisabled={isNextDisabled}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10 },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  titleText: { flexShrink: 1 },
});
