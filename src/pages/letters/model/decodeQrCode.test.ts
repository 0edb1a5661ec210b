import encodeQR from 'qr';
import { decodeQrCode } from './decodeQrCode';

it('decodes non-ASCII text', () => {
  const rows = encodeQR('Zoë の電話', 'raw', { scale: 4, border: 4 });
  const pixels = Uint8Array.from(rows.flat(), isDark => (isDark ? 40 : 210));
  expect(decodeQrCode({ width: rows.length, height: rows.length, pixels })).toBe('Zoë の電話');
});

it('returns null for a frame without a code', () => {
  expect(decodeQrCode({ width: 480, height: 640, pixels: new Uint8Array(480 * 640) })).toBeNull();
});
