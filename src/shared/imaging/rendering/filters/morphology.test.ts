import fc from 'fast-check';
import { closeMask, closePlane, fillHoles } from './morphology';

it('closes a narrow dip without moving a step', () => {
  const plane = Uint8Array.of(9, 9, 1, 9, 9, 4, 4, 4);
  expect([...closePlane(plane, { width: 8, height: 1 }, 1)]).toEqual([9, 9, 9, 9, 9, 4, 4, 4]);
});

it('closes a mask exactly as it closes a plane', () => {
  const size = { width: 9, height: 7 };
  const cellCount = size.width * size.height;
  fc.assert(
    fc.property(fc.array(fc.nat(cellCount - 1)), fc.nat(3), (indices, radius) => {
      const mask = new Uint8Array(cellCount).map((_, index) => (indices.includes(index) ? 255 : 0));
      expect(closeMask(mask, size, radius)).toEqual(closePlane(mask, size, radius));
    }),
  );
});

it('fills a hole to the level of its lowest outlet', () => {
  const plane = Uint8Array.of(9, 9, 9, 9, 1, 5, 9, 9, 9);
  expect(fillHoles(plane, { width: 3, height: 3 })[4]).toBe(5);
});
