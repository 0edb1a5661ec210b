import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import type { TextFormat } from '../../../shared/services';
import { createStyleHook, fonts, radii, sizes, spacing } from '../../../shared/theme';
import { IconButton, Text, Touchable } from '../../../shared/ui';
import { noteBrowserLocales } from '../locales';

const INLINE_FORMATS = [
  { format: 'bold', glyph: 'B' },
  { format: 'italic', glyph: 'I' },
  { format: 'underline', glyph: 'U' },
] as const;

const BLOCK_FORMATS = [
  { format: 'heading', icon: 'heading' },
  { format: 'bullets', icon: 'bulletlist' },
  { format: 'checklist', icon: 'checkbox-on' },
] as const;

interface FormatToolbarProps {
  activeFormats: TextFormat[];
  onToggleFormat: (format: TextFormat) => void;
  onAddPhoto: () => void;
}

export function FormatToolbar({
  activeFormats,
  onToggleFormat,
  onAddPhoto,
}: FormatToolbarProps): ReactNode {
  const t = useTranslate(noteBrowserLocales);
  const styles = useStyles();
  return (
    <View role="toolbar" style={styles.root}>
      {INLINE_FORMATS.map(({ format, glyph }) => {
        const isActive = activeFormats.includes(format);
        return (
          <Touchable
            key={format}
            label={t(`format.${format}`)}
            aria-selected={isActive}
            onPress={() => onToggleFormat(format)}
            style={[styles.button, isActive && styles.activeButton]}
          >
            <Text
              color={isActive ? 'background' : 'text'}
              allowFontScaling={false}
              style={[styles.glyph, styles[format]]}
            >
              {glyph}
            </Text>
          </Touchable>
        );
      })}
      {BLOCK_FORMATS.map(({ format, icon }) => (
        <IconButton
          key={format}
          icon={icon}
          label={t(`format.${format}`)}
          isSelected={activeFormats.includes(format)}
          onPress={() => onToggleFormat(format)}
        />
      ))}
      <IconButton icon="image" label={t('addPhoto')} onPress={onAddPhoto} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    padding: spacing.xs,
    backgroundColor: colors.fill,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  activeButton: { backgroundColor: colors.text },
  glyph: { fontSize: 20, lineHeight: 26 },
  bold: { fontFamily: fonts.semiBold },
  italic: { fontFamily: fonts.italic },
  underline: { textDecorationLine: 'underline' },
}));
