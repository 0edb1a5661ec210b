import { ImageDecodeError } from '../../services/imageProcessor';
import { createImageProcessor } from './createImageProcessor';

const BYTES = new Uint8Array(1);
const FRAME = { width: 1, height: 1, pixels: BYTES };
const FRAME_ANALYSIS = { corners: null, brightness: 0, isSharp: false };
const PHOTO_ANALYSIS = { width: 1, height: 1, corners: null };

function createFixture() {
  const analyzePhoto = jest.fn().mockResolvedValue(PHOTO_ANALYSIS);
  const loadPhotoBackend = jest.fn().mockResolvedValue({ analyzePhoto });
  const processor = createImageProcessor({
    loadFrameBackend: async () => ({ analyzeFrame: async () => FRAME_ANALYSIS }),
    loadPhotoBackend,
  });
  return { processor, analyzePhoto, loadPhotoBackend };
}

it('does not load the photo backend for a frame', async () => {
  const { processor, loadPhotoBackend } = createFixture();
  await processor.analyzeFrame(FRAME);
  expect(loadPhotoBackend).not.toHaveBeenCalled();
});

it('runs one photo operation at a time', async () => {
  const { processor, analyzePhoto } = createFixture();
  const events: string[] = [];
  analyzePhoto.mockImplementation(async () => {
    events.push('start');
    await new Promise(resolve => setTimeout(resolve, 0));
    events.push('end');
    return PHOTO_ANALYSIS;
  });
  await Promise.all([processor.analyzePhoto(BYTES), processor.analyzePhoto(BYTES)]);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('analyses a frame while a photo operation is pending', async () => {
  const { processor, analyzePhoto } = createFixture();
  analyzePhoto.mockReturnValue(new Promise(() => undefined));
  void processor.analyzePhoto(BYTES);
  expect(await processor.analyzeFrame(FRAME)).toBe(FRAME_ANALYSIS);
});

it('continues after a decode failure', async () => {
  const { processor, analyzePhoto } = createFixture();
  analyzePhoto.mockResolvedValueOnce({ failureReason: 'truncated' });
  await expect(processor.analyzePhoto(BYTES)).rejects.toThrow(ImageDecodeError);
  expect(await processor.analyzePhoto(BYTES)).toBe(PHOTO_ANALYSIS);
});

it('loads a backend again after its load failed', async () => {
  const { processor, loadPhotoBackend } = createFixture();
  loadPhotoBackend.mockRejectedValueOnce(new Error('out of memory'));
  await expect(processor.analyzePhoto(BYTES)).rejects.toThrow('out of memory');
  expect(await processor.analyzePhoto(BYTES)).toBe(PHOTO_ANALYSIS);
});
