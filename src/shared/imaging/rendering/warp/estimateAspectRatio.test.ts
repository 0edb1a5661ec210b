import { projectSheet } from '../../../../../dev/samples/camera';
import { A4 } from '../../../../../dev/samples/sheetMarkup';
import { estimateAspectRatio } from './estimateAspectRatio';

const PHOTO_SIZE = { width: 3000, height: 4000 };

it.each([
  { tiltDegrees: 0, rotationDegrees: 20, focalLength: 0.6 },
  { tiltDegrees: 50, rotationDegrees: 0, focalLength: 0.65 },
  { tiltDegrees: 55, rotationDegrees: 12, focalLength: 0.55 },
  { tiltDegrees: 45, rotationDegrees: 30, focalLength: 1.2 },
])('recovers the proportions of A4 within 2%% from %j', pose => {
  const corners = projectSheet(A4, PHOTO_SIZE, { ...pose, coverage: 0.6 });
  const ratio = estimateAspectRatio(corners, PHOTO_SIZE) / (A4.width / A4.height);
  expect(Math.abs(ratio - 1)).toBeLessThan(0.02);
});

it('is stable under corner error when two sides are parallel', () => {
  const corners = projectSheet(A4, PHOTO_SIZE, {
    tiltDegrees: 35,
    rotationDegrees: 0,
    coverage: 0.7,
  });
  corners[0].y += 0.001;
  expect(estimateAspectRatio(corners, PHOTO_SIZE)).toBeCloseTo(A4.width / A4.height, 1.5);
});
