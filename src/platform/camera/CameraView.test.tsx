import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, useFrameOutput } from 'react-native-vision-camera';
import type { CameraHandle } from '../../shared/services';
import { CameraView } from './CameraView';

const mockCapturePhoto = jest.fn();
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useFrameOutput: jest.fn(),
  usePhotoOutput: () => ({ capturePhoto: mockCapturePhoto }),
}));
jest.mock('react-native-worklets', () => ({
  createSynchronizable: value => ({
    getBlocking: () => value,
    setBlocking: nextValue => (value = nextValue),
  }),
  scheduleOnRN: (callback, ...args) => callback(...args),
}));

const SUPERSEDED_ERROR = new Error(
  'androidx.camera.core.CameraControl$OperationCanceledException: Camera is not active.',
);

function getNativeProps() {
  return jest.mocked(Camera).mock.lastCall[0];
}

function renderCamera() {
  const props = {
    ref: createRef<CameraHandle>(),
    onFrame: jest.fn(async () => undefined),
    onReady: jest.fn(),
    onError: jest.fn(),
  };
  render(<CameraView {...props} isActive isTorchOn />);
  return props;
}

function startCamera({ hasTorch = true, focusTo = jest.fn() }) {
  const device = { hasTorch, supportsFocusMetering: true };
  getNativeProps().ref.current = { controller: { device }, focusTo };
  act(() => getNativeProps().onStarted());
}

function emitFrame() {
  const plane = { bytesPerRow: 1, getPixelBuffer: () => new ArrayBuffer(1) };
  const frame = { width: 1, height: 1, getPlanes: () => [plane], dispose: jest.fn() };
  jest.mocked(useFrameOutput).mock.lastCall[0].onFrame(frame);
  return frame;
}

it('keeps the photo bytes after the camera frees its buffer', async () => {
  const bytes = Uint8Array.of(0xff, 0xd8);
  mockCapturePhoto.mockResolvedValue({
    getFileDataAsync: async () => bytes.buffer,
    dispose: () => bytes.fill(0),
  });
  expect(await renderCamera().ref.current.capturePhoto()).toEqual(Uint8Array.of(0xff, 0xd8));
  expect(bytes).toEqual(Uint8Array.of(0, 0));
});

it('drops a frame while another is in flight', () => {
  const { onFrame } = renderCamera();
  emitFrame();
  emitFrame();
  expect(onFrame).toHaveBeenCalledTimes(1);
});

it('disposes a dropped frame', () => {
  renderCamera();
  emitFrame();
  expect(emitFrame().dispose).toHaveBeenCalledTimes(1);
});

it('delivers the next frame once the previous one has settled', async () => {
  const { onFrame } = renderCamera();
  await act(async () => emitFrame());
  emitFrame();
  expect(onFrame).toHaveBeenCalledTimes(2);
});

it('sets no torch mode before the camera starts', () => {
  renderCamera();
  expect(getNativeProps().torchMode).toBeUndefined();
});

it.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s, sets the torch mode to %s', (hasTorch, expected) => {
  renderCamera();
  startCamera({ hasTorch });
  expect(getNativeProps().torchMode).toBe(expected);
});

it('resolves a superseded focus request', async () => {
  const { ref } = renderCamera();
  startCamera({ focusTo: jest.fn().mockRejectedValue(SUPERSEDED_ERROR) });
  await expect(ref.current.focusAtPoint({ x: 1, y: 1 })).resolves.toBeUndefined();
});

it('does not report a superseded torch request', () => {
  const { onError } = renderCamera();
  getNativeProps().onError(SUPERSEDED_ERROR);
  expect(onError).not.toHaveBeenCalled();
});

it('reports a session error', () => {
  const { onError } = renderCamera();
  const error = new Error('Camera is in use');
  getNativeProps().onError(error);
  expect(onError).toHaveBeenCalledWith(error);
});
