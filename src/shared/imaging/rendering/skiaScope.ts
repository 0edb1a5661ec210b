'worklet';

import type { Skia } from '@shopify/react-native-skia';

export type SkiaApi = Pick<
  typeof Skia,
  'Data' | 'Image' | 'Matrix' | 'Paint' | 'RuntimeEffect' | 'Surface'
>;

interface SkiaObject {
  dispose(): void;
}

export interface SkiaScope {
  skia: SkiaApi;
  /** Returns `skiaObject`, which is disposed when the scope ends. */
  track<T extends SkiaObject>(skiaObject: T): T;
}

/** Runs `operation`, then disposes every tracked object, also if `operation` throws. */
export function runInSkiaScope<T>(skia: SkiaApi, operation: (scope: SkiaScope) => T): T {
  const trackedObjects: SkiaObject[] = [];
  const track: SkiaScope['track'] = skiaObject => {
    trackedObjects.push(skiaObject);
    return skiaObject;
  };
  try {
    return operation({ skia, track });
  } finally {
    trackedObjects.reverse().forEach(skiaObject => skiaObject.dispose());
  }
}
