import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import type { LumaImage } from '../../../src/shared/imaging/types';
import type { CameraViewProps } from '../../../src/shared/services';
import { getSamplePhotoUrl } from '../../samples/samplePhotoUrls';
import { previewSettings } from '../previewSettings';
import { drawPicture, useCameraPicture, type CameraPicture } from './cameraSource';

const SAMPLE_PAGES = ['agreement', 'invoice', 'receipt', 'letter'];
const FRAME_INTERVAL_MS = 100;
const FOCUS_DURATION_MS = 500;
// The bare table shows for this long while the next sample page is "put down".
const PAGE_CHANGE_DURATION_MS = 900;

function createCanvas(height: number): HTMLCanvasElement {
  return Object.assign(document.createElement('canvas'), { width: (height * 3) / 4, height });
}

function readFrame(picture: CameraPicture): LumaImage {
  const canvas = createCanvas(640);
  const { data, width, height } = drawPicture(picture, canvas).getImageData(
    0,
    0,
    canvas.width,
    canvas.height,
  );
  const pixels = new Uint8Array(width * height).map(
    (_value, index) =>
      0.299 * data[4 * index] + 0.587 * data[4 * index + 1] + 0.114 * data[4 * index + 2],
  );
  return { width, height, pixels };
}

async function encodePhoto(picture: CameraPicture): Promise<Uint8Array> {
  const { canvas } = drawPicture(picture, createCanvas(picture.height));
  const blob = await new Promise<Blob | null>(resolve =>
    canvas.toBlob(resolve, 'image/jpeg', 0.92),
  );
  if (!blob) throw new Error('canvas.toBlob returned null');
  return new Uint8Array(await blob.arrayBuffer());
}

/** Returns the sample that lies under the camera, and a function that puts down the next one. */
function useSampleSequence(): [string, () => void] {
  const [pageIndex, setPageIndex] = useState(0);
  const [isChangingPage, setIsChangingPage] = useState(false);
  function showNextPage(): void {
    setPageIndex((pageIndex + 1) % SAMPLE_PAGES.length);
    setIsChangingPage(true);
    setTimeout(() => setIsChangingPage(false), PAGE_CHANGE_DURATION_MS);
  }
  return [getSamplePhotoUrl(isChangingPage ? 'table' : SAMPLE_PAGES[pageIndex]), showNextPage];
}

export default function BrowserCameraView({
  ref,
  isActive,
  isTorchOn,
  onFrame,
  onReady,
  onError,
}: CameraViewProps): ReactNode {
  const cameraSource = useStore(previewSettings, settings => settings.cameraSource);
  const [sampleUrl, showNextPage] = useSampleSequence();
  const result = useCameraPicture(cameraSource === 'samples' ? sampleUrl : cameraSource);
  const picture = result instanceof Error ? null : result;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const isFrameInFlight = useRef(false);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!picture) throw new Error(`cameraSource ${cameraSource} is not open`);
      showNextPage();
      return encodePhoto(picture);
    },
    focusAtPoint: () => new Promise(resolve => setTimeout(resolve, FOCUS_DURATION_MS)),
  }));

  const reportResult = useEffectEvent(() => {
    if (result instanceof Error) onError(result);
    else if (result) onReady({ hasTorch: true });
  });
  useEffect(() => reportResult(), [result]);

  const deliverFrame = useEffectEvent(async () => {
    if (!picture || !canvasRef.current) return;
    drawPicture(picture, canvasRef.current);
    if (isFrameInFlight.current) return;
    isFrameInFlight.current = true;
    await onFrame(readFrame(picture)).finally(() => (isFrameInFlight.current = false));
  });
  useEffect(() => {
    if (!isActive) return undefined;
    const interval = setInterval(() => deliverFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isActive]);

  return (
    <canvas
      ref={canvasRef}
      data-testid="camera"
      data-source={picture?.source}
      width={780}
      height={1040}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        filter: isTorchOn ? 'brightness(1.15)' : undefined,
      }}
    />
  );
}
