import { openAsBlob } from 'node:fs';
import { basename } from 'node:path';
import { readAudioFile } from '../../src/pages/music/model/readAudioFile';

export { AUDIO_EXTENSIONS as EXTENSIONS } from '../../src/pages/music/model/listAudioFiles';

export async function inspectFile(path: string): Promise<unknown> {
  const file = await openAsBlob(path);
  const { tags, extension, coverBytes } = await readAudioFile(
    async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    file.size,
    basename(path),
  );
  return { ...tags, chapterCount: tags.chapters.length, hasCover: coverBytes !== null, extension };
}
