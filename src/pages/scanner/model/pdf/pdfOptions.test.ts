import { getDefaultPageSize, getJpegOptions } from './pdfOptions';

it.each([
  ['US', 'letter'],
  ['ca', 'letter'],
  ['GB', 'a4'],
  ['', 'a4'],
])('maps country code "%s" to %s', (countryCode, expectedPageSize) => {
  expect(getDefaultPageSize(countryCode)).toBe(expectedPageSize);
});

it('allows 200 dpi for A4 at standard quality', () => {
  const options = getJpegOptions({ pageSize: 'a4', quality: 'standard', layout: 'document' });
  expect(options.maxPixelCount).toBe(1654 * 2339);
});
