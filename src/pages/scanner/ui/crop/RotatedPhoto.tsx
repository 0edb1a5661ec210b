import type { ReactNode } from 'react';
import type { Rotation, Size } from '../../../../shared/imaging/types';
import { MediaImage } from '../../../../shared/ui';
import { rotateSize } from '../../model/cropGeometry';

export interface RotatedPhotoProps {
  path: string;
  rotation: Rotation;
  /** The size on screen, after `rotation`. */
  size: Size;
}

/** Draws the photo from its parent's top left corner. */
export function RotatedPhoto({ path, rotation, size }: RotatedPhotoProps): ReactNode {
  const unrotatedSize = rotateSize(size, rotation);
  return (
    <MediaImage
      path={path}
      style={{
        ...unrotatedSize,
        position: 'absolute',
        left: (size.width - unrotatedSize.width) / 2,
        top: (size.height - unrotatedSize.height) / 2,
        transform: [{ rotate: `${rotation}deg` }],
      }}
    />
  );
}
