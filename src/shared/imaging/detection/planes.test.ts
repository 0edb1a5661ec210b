import { createLumaPlanes } from './planes';

function computeBackground(row: number[]): number[] {
  return [
    ...createLumaPlanes({ width: row.length, height: 1, pixels: Uint8Array.from(row) }).background,
  ];
}

it('removes a stroke of 2 px from the background', () => {
  expect(computeBackground([200, 200, 10, 10, 200, 200])).toEqual([200, 200, 200, 200, 200, 200]);
});

it('keeps a step edge at its position', () => {
  expect(computeBackground([10, 10, 10, 200, 200, 200])).toEqual([10, 10, 10, 200, 200, 200]);
});
