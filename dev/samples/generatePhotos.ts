// Usage: npm run samples
// Writes the photos that the preview's camera and the tests use.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { CameraPose } from './camera';
import { LIGHTINGS } from './lightings';
import { renderScene, type Scene } from './renderScene';
import { AGREEMENT, CARD_BACK, CARD_FRONT, INVOICE, LETTER, RECEIPT } from './sheets';

const OUTPUT_DIRECTORY = join(__dirname, 'photos');
const PHOTO_SIZE = { width: 1200, height: 1600 };

function createPose(tiltDegrees: number, rotationDegrees: number): CameraPose {
  return { tiltDegrees, rotationDegrees, coverage: 0.74 };
}

const SCENES: Record<string, Omit<Scene, 'photoSize'>> = {
  agreement: { sheet: AGREEMENT, pose: createPose(17, 3), ...LIGHTINGS.warmLamp },
  invoice: { sheet: INVOICE, pose: createPose(12, -4), ...LIGHTINGS.softShadow },
  letter: { sheet: LETTER, pose: createPose(14, 2), ...LIGHTINGS.daylight },
  receipt: { sheet: RECEIPT, pose: createPose(12, -6), ...LIGHTINGS.softShadow },
  'id-front': { sheet: CARD_FRONT, pose: createPose(12, -3), ...LIGHTINGS.daylight },
  'id-back': { sheet: CARD_BACK, pose: createPose(10, 4), ...LIGHTINGS.daylight },
  table: { sheet: null, pose: createPose(0, 0), ...LIGHTINGS.warmLamp },
};

async function generatePhotos(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, scene] of Object.entries(SCENES)) {
    const { bytes } = await renderScene({ ...scene, photoSize: PHOTO_SIZE });
    await writeFile(join(OUTPUT_DIRECTORY, `${name}.jpg`), bytes);
    console.log(`${name}.jpg: ${bytes.length} bytes`);
  }
}

void generatePhotos();
