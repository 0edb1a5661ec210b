import { readFileSync } from 'node:fs';
import { buildWavFile, encodeUint32, joinBytes } from '../../../../dev/samples/audio/audioFiles';
import { createPickedFile } from '../../../../dev/standins/pickedFile';
import { drawQuadrants } from '../../../../dev/testing/images';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import { listMediaPaths, openTestStore } from '../../../../dev/testing/testStore';
import { deleteTrack, getTrack, listChapters } from '../../../entities/track';
import { DuplicateFileError } from '../../../features/import-files';
import { encodeUtf8 } from '../../../shared/lib';
import { deleteObsoleteMedia, FileTooLargeError } from '../../../shared/storage';
import { deleteFolder, listFolders } from './folderRepository';
import { importTrack, UnsupportedAudioError } from './importTrack';
import { listAudioFiles } from './listAudioFiles';
import { InvalidAudioError } from './readAudioFile';

const { signal } = new AbortController();

let device;
let store;

async function importBytes(bytes, { name = 'song.wav', folderName } = {}) {
  const file = createPickedFile(device.fileSystem, { name, bytes });
  return getTrack(store.database, await importTrack(device, store, file, { signal, folderName }));
}

function readSample(name) {
  return new Uint8Array(readFileSync(`${__dirname}/../../../../dev/samples/audio/${name}`));
}

beforeEach(async () => {
  device = createTestDevice();
  store = await openTestStore(device);
});

it('reads the metadata from the file', async () => {
  const tags = { title: 'Прилив', artist: 'AC/DC', album: '海' };
  expect(await importBytes(buildWavFile(tags))).toMatchObject({
    ...tags,
    durationSec: 1,
    isResumable: false,
  });
});

it.each(['silence.ogg', 'silence.opus'])('reads the metadata of %s', async name => {
  expect(await importBytes(readSample(name), { name })).toMatchObject({
    title: 'Tide',
    artist: 'Ann Ames',
    durationSec: 1,
  });
});

it('refuses Opus on a phone that cannot play Ogg', async () => {
  device.audioPlayer.unsupportedExtensions = ['.ogg'];
  await expect(importBytes(readSample('silence.opus'))).rejects.toThrow(UnsupportedAudioError);
  expect(listMediaPaths(device)).toEqual([]);
});

it('uses the file name for a blank title', async () => {
  const track = await importBytes(buildWavFile({ title: ' ' }), { name: 'CD 1/02. Intro.WAV' });
  expect(track.title).toBe('02. Intro');
});

it('stores a misnamed file under the extension of its content', async () => {
  expect((await importBytes(buildWavFile({}), { name: 'download.bin' })).path).toMatch(/\.wav$/);
});

it('makes a podcast resumable', async () => {
  expect((await importBytes(buildWavFile({ genre: 'Podcast' }))).isResumable).toBe(true);
});

it('stores chapters', async () => {
  const chapters = [
    { title: '1', startSec: 0, endSec: 0.5 },
    { title: 'End', startSec: 0.5, endSec: 1 },
  ];
  const { id } = await importBytes(buildWavFile({ chapters }));
  expect(await listChapters(store.database, id)).toEqual([
    { title: '1', startSec: 0 },
    { title: 'End', startSec: 0.5 },
  ]);
});

it('stores a FLAC cue-sheet track that is flagged as non-audio as a chapter', async () => {
  const buildZeros = length => new Uint8Array(length);
  const buildCueTrack = (sampleOffset, flags, indexCount) =>
    joinBytes(
      joinBytes(buildZeros(4), encodeUint32(sampleOffset), buildZeros(13), [flags]),
      joinBytes(buildZeros(13), [indexCount], buildZeros(12 * indexCount)),
    );
  // 8 kHz, mono, 16 bits, 16,000 samples.
  const streamInfo = joinBytes(
    buildZeros(10),
    [1, 0xf4, 0, 0xf0],
    encodeUint32(16_000),
    buildZeros(16),
  );
  const tracks = [
    buildCueTrack(0, 0, 1),
    buildCueTrack(8000, 0x80, 1),
    buildCueTrack(16_000, 0, 0),
  ];
  const cueSheet = joinBytes(buildZeros(395), [tracks.length], ...tracks);
  const bytes = joinBytes(
    joinBytes('fLaC', encodeUint32(streamInfo.length), streamInfo),
    joinBytes([0x85], encodeUint32(cueSheet.length).slice(1), cueSheet),
  );
  const { id } = await importBytes(bytes, { name: 'album.flac' });
  expect(await listChapters(store.database, id)).toMatchObject([{ startSec: 0 }, { startSec: 1 }]);
});

it('keeps a shared cover while a track uses it', async () => {
  const coverBytes = await drawQuadrants({ width: 16, height: 16 }).jpeg().toBuffer();
  const first = await importBytes(buildWavFile({ title: 'A', coverBytes }));
  const second = await importBytes(buildWavFile({ title: 'B', coverBytes }));
  await deleteTrack(store.database, first.id);
  await deleteObsoleteMedia(store);
  expect(listMediaPaths(device)).toEqual([
    expect.stringContaining(first.coverPath),
    expect.stringContaining(second.path),
  ]);
});

it('imports a track whose cover is damaged', async () => {
  const track = await importBytes(buildWavFile({ title: 'A', coverBytes: encodeUtf8('no image') }));
  expect(track).toMatchObject({ title: 'A', coverPath: null });
});

it.each([
  ['an empty file', new Uint8Array(0)],
  ['a web page', encodeUtf8('<html>Not found</html>')],
  ['a truncated header', buildWavFile({}).slice(0, 20)],
])('refuses %s without storing a file', async (_name, bytes) => {
  await expect(importBytes(bytes)).rejects.toThrow(InvalidAudioError);
  expect(listMediaPaths(device)).toEqual([]);
});

it('refuses an oversized file before copying it', async () => {
  const file = { name: 'huge.wav', sizeBytes: 4_000_000_001, copyTo: jest.fn() };
  await expect(importTrack(device, store, file, { signal })).rejects.toThrow(FileTooLargeError);
  expect(file.copyTo).not.toHaveBeenCalled();
});

it('adds a duplicate to a second folder without storing it again', async () => {
  await importBytes(buildWavFile({}), { folderName: 'Mix 10' });
  await expect(importBytes(buildWavFile({}), { folderName: 'Mix 2' })).rejects.toThrow(
    DuplicateFileError,
  );
  expect(await listFolders(store.database)).toMatchObject([
    { name: 'Mix 2', trackCount: 1 },
    { name: 'Mix 10', trackCount: 1 },
  ]);
  expect(listMediaPaths(device)).toHaveLength(1);
});

it('keeps the tracks of a deleted folder', async () => {
  const track = await importBytes(buildWavFile({}), { folderName: 'Mix' });
  await deleteFolder(store.database, (await listFolders(store.database))[0].id);
  expect(await getTrack(store.database, track.id)).toEqual(track);
});

it('lists the audio files of a directory in natural order', () => {
  const names = ['CD 2/1.flac', 'CD 1/10.MP3', 'CD 1/2.mp3', 'CD 1/._2.mp3', 'cover.jpg'];
  const files = listAudioFiles({ files: names.map(name => ({ name })) });
  expect(files.map(file => file.name)).toEqual(['CD 1/2.mp3', 'CD 1/10.MP3', 'CD 2/1.flac']);
});
