import { expect, type Page } from '@playwright/test';
import encodeQR from 'qr';
import sharp from 'sharp';

const FRAME_SIZE = { width: 480, height: 640 };
const CODE_SIZE = 300;

/** Returns a `cameraSource` that shows `codeImage` in the middle of the frame. */
export async function buildCameraSource(codeImage: Uint8Array) {
  const input = await sharp(codeImage).resize(CODE_SIZE).png().toBuffer();
  const frame = await sharp({ create: { ...FRAME_SIZE, channels: 3, background: '#4a4238' } })
    .composite([{ input }])
    .jpeg()
    .toBuffer();
  return `data:image/jpeg;base64,${frame.toString('base64')}`;
}

export function buildCodeCameraSource(payload: string) {
  return buildCameraSource(encodeQR(payload, 'gif', { scale: 8, border: 4 }));
}

export function waitForText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
