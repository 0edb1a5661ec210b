import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonLocales, useTranslate } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { PixelText } from '../PixelText';
import { Text } from '../Text';

const TITLE_FONT_SIZE = 16;
// As in the platforms' own navigation bars, the title grows less than the content.
const MAX_TITLE_FONT_SCALE = 1.25;
// Puts the 24-point icon of a 44-point button on the gutter line.
const BUTTON_INSET = 10;

export interface ScreenHeaderProps {
  title: string;
  /** True if `title` is the user's own text, which is never set in the pixel face. */
  isUserTitle?: boolean;
  backButton?: 'back' | 'close' | 'none';
  /** Defaults to going back in the stack. */
  onBack?: () => void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  isUserTitle = false,
  backButton = 'back',
  onBack,
  actions,
}: ScreenHeaderProps): ReactNode {
  const t = useTranslate(commonLocales);
  const navigation = useContext(NavigationContext);
  const titleStyle = [styles.title, backButton === 'none' && styles.leadingTitle];
  return (
    <View style={styles.root}>
      {backButton !== 'none' && (
        <IconButton
          icon={backButton === 'back' ? 'arrow-left' : 'close'}
          label={t(backButton)}
          onPress={onBack ?? (() => navigation?.goBack())}
        />
      )}
      {isUserTitle ? (
        <Text
          variant="rowTitle"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={titleStyle}
        >
          {title}
        </Text>
      ) : (
        <PixelText size={TITLE_FONT_SIZE} role="heading" style={titleStyle}>
          {title}
        </PixelText>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: BUTTON_INSET,
  },
  title: { flex: 1, marginHorizontal: 6 },
  leadingTitle: { marginLeft: spacing.gutter - BUTTON_INSET },
});
