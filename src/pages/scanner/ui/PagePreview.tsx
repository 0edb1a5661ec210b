import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { createStyleHook, FIXED_COLORS, radii, sizes } from '../../../shared/theme';
import { Icon, LoadingState, useLayoutSize } from '../../../shared/ui';
import { fitSize } from '../model/cropGeometry';
import { usePageImages, type PageImageSize } from '../model/pageImageQueries';
import type { ScanPage } from '../model/scan';

interface PagePreviewProps {
  page: ScanPage;
  size: PageImageSize;
  isEmphasized?: boolean;
}

/** The page as it will be saved, whole and centred in its parent. */
export function PagePreview({ page, size, isEmphasized = false }: PagePreviewProps): ReactNode {
  const styles = useStyles();
  const [bounds, handleLayout] = useLayoutSize();
  const { data: images, isError, isPending } = usePageImages(page, size, [page.filter]);
  const image = images?.at(0);
  return (
    <View onLayout={handleLayout} style={styles.root}>
      {isPending && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState />
        </View>
      )}
      {isError && <Icon name="interface-essential-file-error" size={32} />}
      {image && (
        <View style={[styles.sheet, isEmphasized && styles.shadow, fitSize(image, bounds)]}>
          <Image source={{ uri: image.uri }} fadeDuration={0} style={styles.image} />
          <View
            style={[StyleSheet.absoluteFill, styles.border, isEmphasized && styles.strongBorder]}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sheet: { borderRadius: radii.thumbnail, backgroundColor: FIXED_COLORS.paper },
  shadow: { boxShadow: `${sizes.shadowOffset}px ${sizes.shadowOffset}px 0 ${colors.text}` },
  image: { flex: 1, borderRadius: radii.thumbnail },
  border: { borderWidth: 1, borderColor: colors.decoration, borderRadius: radii.thumbnail },
  strongBorder: { borderWidth: sizes.border, borderColor: colors.text },
}));
