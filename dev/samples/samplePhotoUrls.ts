const URLS_BY_PATH = import.meta.glob<string>('./photos/*.jpg', { eager: true, import: 'default' });

export const SAMPLE_PHOTO_NAMES = Object.keys(URLS_BY_PATH).map(path =>
  path.replace(/^.*\/|\.jpg$/g, ''),
);

export function getSamplePhotoUrl(name: string): string {
  return URLS_BY_PATH[`./photos/${name}.jpg`];
}

export async function loadSamplePhoto(name: string): Promise<Uint8Array> {
  const response = await fetch(getSamplePhotoUrl(name));
  return new Uint8Array(await response.arrayBuffer());
}
