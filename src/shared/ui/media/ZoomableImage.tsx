import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useImageUri } from '../../storage';
import { LoadErrorState } from '../states/QueryContent';
import { ZoomableView } from './ZoomableView';

interface ZoomableImageProps {
  /** A path in the current store. */
  path: string;
  label: string;
  /** Lets a surrounding pager stop scrolling while the image is zoomed. */
  onZoomChange?: (isZoomed: boolean) => void;
}

/** A stored image that fills its parent, with pinch, pan and double-tap zoom. */
export function ZoomableImage({ path, label, onZoomChange }: ZoomableImageProps): ReactNode {
  const { uri, isError } = useImageUri(path);
  const [isZoomed, setIsZoomed] = useState(false);

  function handleZoomChange(nextIsZoomed: boolean): void {
    setIsZoomed(nextIsZoomed);
    onZoomChange?.(nextIsZoomed);
  }

  if (isError) return <LoadErrorState />;
  return (
    <View accessible role="img" aria-label={label} style={styles.root}>
      <ZoomableView isZoomed={isZoomed} onZoomChange={handleZoomChange}>
        {uri !== undefined && <Image source={{ uri }} resizeMode="contain" style={styles.image} />}
      </ZoomableView>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
