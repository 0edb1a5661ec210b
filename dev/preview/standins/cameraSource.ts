import { useEffect, useState } from 'react';

export interface CameraPicture {
  source: string;
  element: CanvasImageSource;
  width: number;
  height: number;
}

async function openPicture(source: string, signal: AbortSignal): Promise<CameraPicture> {
  if (source !== 'webcam') {
    const image = Object.assign(new Image(), { src: source });
    await image.decode();
    return { source, element: image, width: image.naturalWidth, height: image.naturalHeight };
  }
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', height: { ideal: 2160 } },
  });
  const stopStream = (): void => stream.getTracks().forEach(track => track.stop());
  if (signal.aborted) stopStream();
  signal.addEventListener('abort', stopStream);
  const video = Object.assign(document.createElement('video'), { srcObject: stream, muted: true });
  await video.play();
  return { source, element: video, width: video.videoWidth, height: video.videoHeight };
}

/** Opens `source`, which is 'webcam' or an image's URL. Returns null until the first one is open. */
export function useCameraPicture(source: string): CameraPicture | Error | null {
  const [picture, setPicture] = useState<CameraPicture | Error | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    const showResult = (result: CameraPicture | Error): void => {
      if (!controller.signal.aborted) setPicture(result);
    };
    openPicture(source, controller.signal).then(showResult, showResult);
    return () => controller.abort();
  }, [source]);
  return picture;
}

/** Fills `canvas` with the centre of `picture`, and returns the canvas's context. */
export function drawPicture(
  picture: CameraPicture,
  canvas: HTMLCanvasElement,
): CanvasRenderingContext2D {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('canvas has no 2D context');
  const scale = Math.max(canvas.width / picture.width, canvas.height / picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    picture.element,
    (canvas.width - width) / 2,
    (canvas.height - height) / 2,
    width,
    height,
  );
  return context;
}
