import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { createStyleHook, FIXED_COLORS, radii, spacing } from '../../../../shared/theme';
import { Icon, IconButton, Text, Touchable } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import type { ScanPage } from '../../model/scan';
import { PagePreview } from '../PagePreview';
import type { PageInput } from './usePageInput';

const SHUTTER_SIZE = 76;
const BADGE_SIZE = 20;

interface ShutterRowProps {
  pageInput: PageInput;
  lastPage: ScanPage | undefined;
  onShutter: () => void;
}

export function ShutterRow({ pageInput, lastPage, onShutter }: ShutterRowProps): ReactNode {
  const t = useTranslate(scannerLocales);
  const styles = useStyles();
  const { acceptsPhoto, pageCount, importPhotos, openReview } = pageInput;
  return (
    <View style={styles.root}>
      <View style={styles.start}>
        <IconButton
          variant="filled"
          icon="image"
          label={t('importPhotos')}
          onPress={importPhotos}
        />
      </View>
      <Touchable
        label={t('takePhoto')}
        isDisabled={!acceptsPhoto}
        onPress={onShutter}
        style={styles.shutter}
      >
        <View style={[styles.shutterFace, !acceptsPhoto && styles.disabledFace]} />
      </Touchable>
      <View style={styles.end}>
        {pageCount > 0 && (
          <Touchable
            label={t('reviewPages', { count: pageCount })}
            onPress={openReview}
            style={styles.stack}
          >
            <View style={styles.thumbnail}>
              {lastPage && <PagePreview page={lastPage} size="thumbnail" />}
              <View style={styles.badge}>
                <Text variant="sectionLabel" color="background" allowFontScaling={false}>
                  {pageCount}
                </Text>
              </View>
            </View>
            <Icon name="chevron-right" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.xs },
  start: { flex: 1, paddingLeft: spacing.sm },
  end: { flex: 1, alignItems: 'flex-end', paddingRight: spacing.sm },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 5,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.round,
  },
  shutterFace: { flex: 1, borderRadius: radii.round, backgroundColor: colors.text },
  disabledFace: { backgroundColor: colors.decoration },
  stack: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  thumbnail: {
    width: 42,
    height: 58,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.strongFill,
  },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: FIXED_COLORS.cameraOutline,
  },
}));
