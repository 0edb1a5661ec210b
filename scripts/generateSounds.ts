// Synthesizes the notification sounds: npm run sounds
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

const SAMPLE_RATE_HZ = 11_025;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 30_000;
const FADE_SECONDS = 0.005;
const DECAY_RATE = 2;
const WAV_HEADER_BYTE_COUNT = 44;

// iOS plays a sound once, and replaces one of 30 s or more with its default. Android loops it.
const IOS_ALARM_REPEAT_COUNT = 19;

/** A frequency of 0 is silence. */
type Note = [frequencyHz: number, durationSeconds: number];

const ARPEGGIO: Note[] = [1047, 1319, 1568, 2093].map(frequencyHz => [frequencyHz, 0.11]);
const ALARM: Note[] = [...ARPEGGIO, ...ARPEGGIO, [0, 0.62]];
const CHIME: Note[] = [
  [1319, 0.16],
  [1760, 0.6],
];

function synthesizeNote([frequencyHz, durationSeconds]: Note): number[] {
  return Array.from({ length: Math.round(durationSeconds * SAMPLE_RATE_HZ) }, (_, sampleIndex) => {
    const seconds = sampleIndex / SAMPLE_RATE_HZ;
    // A step at either end of a note would click.
    const fadeGain = Math.min(
      1,
      seconds / FADE_SECONDS,
      (durationSeconds - seconds) / FADE_SECONDS,
    );
    const decayGain = Math.exp((-DECAY_RATE * seconds) / durationSeconds);
    return fadeGain * decayGain * Math.sin(2 * Math.PI * frequencyHz * seconds);
  });
}

/** Returns mono 16-bit PCM for `samples` in -1..1. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.from(Int16Array.from(samples, sample => sample * PEAK_AMPLITUDE).buffer);
  const header = Buffer.alloc(WAV_HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTE_COUNT - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

function writeSound(path: string, notes: Note[]): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, encodeWav(notes.flatMap(synthesizeNote)));
}

writeSound('android/app/src/main/res/raw/alarm.wav', ALARM);
writeSound('android/app/src/main/res/raw/chime.wav', CHIME);
writeSound(
  'ios/Holdall/Sounds/alarm.wav',
  Array<Note[]>(IOS_ALARM_REPEAT_COUNT).fill(ALARM).flat(),
);
writeSound('ios/Holdall/Sounds/chime.wav', CHIME);
