const WIDTH = 600;
const HEIGHT = 800;
const RIDGE_STEP = 20;

// From back to front: upper sky, lower sky, sun and three ridges.
const PALETTES = [
  ['#6FA8D6', '#DCEBF2', '#FFF8DC', '#8FAFB8', '#5E8B72', '#35573F'],
  ['#5B4B8A', '#F4A672', '#FFE6B0', '#A5627A', '#65405F', '#33253F'],
  ['#E9B872', '#F8E6C2', '#FFFDF2', '#D79A5B', '#B8713D', '#83492A'],
  ['#101B3A', '#3B5584', '#EEF1F7', '#2C4068', '#1D2C4D', '#0F182E'],
  ['#A9C6CF', '#F1F0E6', '#FFFFFF', '#DDE6EA', '#A7BCC6', '#546F7A'],
];

function buildRidgePath(baseY: number, phase: number): Path2D {
  const path = new Path2D(`M${WIDTH} ${HEIGHT}H0`);
  for (let x = 0; x <= WIDTH; x += RIDGE_STEP) {
    path.lineTo(x, baseY + 42 * Math.sin(x / 110 + phase) + 14 * Math.sin(x / 37 + 3 * phase));
  }
  return path;
}

/** Returns a JPEG of drawn hills. It needs a browser's canvas. */
export async function drawLandscape(seed: number): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  const [upperSky, lowerSky, sun, ...ridgeColors] = PALETTES[seed % PALETTES.length];
  const sky = context.createLinearGradient(0, 0, 0, HEIGHT / 2);
  sky.addColorStop(0, upperSky);
  sky.addColorStop(1, lowerSky);
  context.fillStyle = sky;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = sun;
  context.arc(300 + 190 * Math.sin(seed * 2), 250 + 60 * Math.cos(seed), 46, 0, 2 * Math.PI);
  context.fill();
  for (const [index, color] of ridgeColors.entries()) {
    context.fillStyle = color;
    context.fill(buildRidgePath(400 + 100 * index, seed + 2 * index));
  }
  return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/jpeg' })).arrayBuffer());
}
