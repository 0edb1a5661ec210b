import { decodeQR } from 'qr/decode.js';
import type { LumaImage } from '../../../shared/imaging/types';
import { decodeUtf8 } from '../../../shared/lib';

/** Returns the text of the QR code in `frame`, or null if none can be read. */
export function decodeQrCode({ width, height, pixels }: LumaImage): string | null {
  try {
    // 'I420' reads only the luma plane. The library's default text decoder is missing on Hermes.
    return decodeQR({ width, height, data: pixels }, { format: 'I420', textDecoder: decodeUtf8 });
  } catch (error) {
    // A plain Error reports that there is no code. A TypeError or RangeError is a defect.
    if (error instanceof Error && error.name === 'Error') return null;
    throw error;
  }
}
