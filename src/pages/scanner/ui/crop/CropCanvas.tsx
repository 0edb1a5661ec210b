import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedProps, useSharedValue, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { WHOLE_PHOTO_CORNERS } from '../../../../shared/imaging/geometry';
import type { Corners, Rotation } from '../../../../shared/imaging/types';
import { FIXED_COLORS, sizes, spacing } from '../../../../shared/theme';
import { useLayoutSize } from '../../../../shared/ui';
import { buildPolygonPath, fitSize, rotateSize, scaleCorners } from '../../model/cropGeometry';
import type { ScanPage } from '../../model/scan';
import { AnimatedPath } from '../AnimatedPath';
import { CropHandle } from './CropHandle';
import { Magnifier } from './Magnifier';
import { RotatedPhoto } from './RotatedPhoto';

// Android starts its Back gesture within 30 points of the screen's edge, so no handle goes there.
const SIDE_MARGIN = 36;
// The corners that each handle moves. Corner handles come last, so that they are on top.
const HANDLES = [[0, 1], [1, 2], [2, 3], [3, 0], [0], [1], [2], [3]];

interface CropCanvasProps {
  page: ScanPage;
  rotation: Rotation;
  corners: SharedValue<Corners>;
}

export function CropCanvas({ page, rotation, corners }: CropCanvasProps): ReactNode {
  const [bounds, handleLayout] = useLayoutSize();
  const size = fitSize(rotateSize(page, rotation), bounds);
  const photo = { path: page.previewPath, rotation, size };
  const draggedIndexes = useSharedValue<number[]>([]);

  const photoPath = buildPolygonPath(scaleCorners(WHOLE_PHOTO_CORNERS, size));
  const outlineProps = useAnimatedProps(() => ({
    d: buildPolygonPath(scaleCorners(corners.get(), size)),
  }));
  const maskProps = useAnimatedProps(() => ({
    d: photoPath + buildPolygonPath(scaleCorners(corners.get(), size)),
  }));

  return (
    <View aria-hidden style={styles.root}>
      <View onLayout={handleLayout} style={styles.bounds}>
        <View style={size}>
          <RotatedPhoto {...photo} />
          <Svg {...size} style={StyleSheet.absoluteFill}>
            <AnimatedPath
              animatedProps={maskProps}
              fill={FIXED_COLORS.ink}
              fillOpacity={0.45}
              fillRule="evenodd"
            />
            <AnimatedPath
              animatedProps={outlineProps}
              fill="none"
              stroke={FIXED_COLORS.cameraOutline}
              strokeWidth={sizes.border}
            />
          </Svg>
          {HANDLES.map(cornerIndexes => (
            <CropHandle
              key={cornerIndexes.join()}
              cornerIndexes={cornerIndexes}
              corners={corners}
              draggedIndexes={draggedIndexes}
              photoSize={size}
            />
          ))}
        </View>
      </View>
      <Magnifier photo={photo} corners={corners} draggedIndexes={draggedIndexes} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, paddingHorizontal: SIDE_MARGIN, paddingVertical: spacing.xl },
  bounds: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
