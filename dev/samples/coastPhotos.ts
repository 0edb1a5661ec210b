// From back to front: sky, sun, headland, sea, surf and beach.
const LAYER_PATHS = [
  'M0 0H800V600H0Z',
  'M560 170a55 55 0 1 0 110 0a55 55 0 1 0-110 0',
  'M0 170Q150 140 250 230T430 310H0Z',
  'M0 300H800V600H0Z',
  'M0 400Q260 390 430 460T800 490V600H0Z',
  'M0 420Q250 405 420 478T800 512V600H0Z',
];

const LAYER_COLORS = {
  noon: ['#8FB8DB', '#FFF6D6', '#5F8264', '#3F6E8C', '#F2F5F2', '#DAC89A'],
  dusk: ['#F0B07A', '#FFE9B8', '#5A4046', '#B5654A', '#E8A888', '#3D4A3A'],
};

/** Returns a PNG of a drawn coast. It needs a browser's canvas. */
export async function drawCoastPhoto(timeOfDay: keyof typeof LAYER_COLORS): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(800, 600);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  for (const [index, path] of LAYER_PATHS.entries()) {
    context.fillStyle = LAYER_COLORS[timeOfDay][index];
    context.fill(new Path2D(path));
  }
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
