import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Track } from '../../../../entities/track';
import { createStyleHook, radii, sizes, spacing } from '../../../../shared/theme';
import { Icon, MediaImage, Panel, useLayoutSize } from '../../../../shared/ui';

const MIN_COVER_SIZE = 88;
const ICON_FRACTION = 0.6;
// At multiples of this size, the pixels of the icon fall on whole device pixels.
const ICON_SIZE_STEP = 32;

/** The largest square that fits in the space that the controls leave. */
export function CoverPanel({ coverPath }: Pick<Track, 'coverPath'>): ReactNode {
  const styles = useStyles();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const size = Math.min(width, height) - sizes.shadowOffset;
  const iconSize = Math.round((size * ICON_FRACTION) / ICON_SIZE_STEP) * ICON_SIZE_STEP;
  return (
    <View onLayout={handleLayout} style={styles.root}>
      {size > 0 && (
        <Panel style={[styles.panel, { width: size, height: size }]}>
          {coverPath === null ? (
            <Icon name="music-walkman-cassette" size={iconSize} />
          ) : (
            <MediaImage path={coverPath} style={styles.image} />
          )}
        </Panel>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexGrow: 1,
    minHeight: MIN_COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  // Out of the flow, so that its size never feeds back into the measured space.
  panel: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    backgroundColor: colors.fill,
  },
  image: { width: '100%', height: '100%', borderRadius: radii.control - sizes.border },
}));
