import { loadSkiaApi } from '../../../../dev/standins/canvasKitImageProcessor';
import { runInSkiaScope } from './skiaScope';

it('disposes tracked objects when the operation throws', async () => {
  const skia = await loadSkiaApi(wasmLoaders.loadCanvasKit);
  const dispose = jest.fn();
  expect(() =>
    runInSkiaScope(skia, scope => {
      scope.track({ dispose });
      throw new Error('draw failed');
    }),
  ).toThrow('draw failed');
  expect(dispose).toHaveBeenCalledTimes(1);
});
