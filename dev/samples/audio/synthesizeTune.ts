import { SAMPLE_RATE_HZ } from './audioFiles';

// The chords I, vi, IV and V, in semitones above the tonic.
const CHORDS = [
  [0, 4, 7, 12],
  [-3, 0, 4, 9],
  [-7, 0, 5, 9],
  [-5, 2, 7, 11],
];
// Each is a bar of indexes into a chord.
const ARPEGGIOS = [
  [0, 1, 2, 3, 2, 3, 1, 2],
  [0, 2, 3, 2, 1, 2, 3, 2],
  [3, 2, 1, 2, 0, 1, 2, 1],
];
const NOTE_SAMPLE_COUNT = SAMPLE_RATE_HZ * 1.5;
const NOTE_AMPLITUDE = 5_000;
const ATTACK_SEC = 0.01;
const DECAY_PER_SEC = 4;

/** Adds a decaying tone to `loop`. Its tail wraps around, so that the loop has no seam. */
function addNote(loop: Int16Array, startIndex: number, frequencyHz: number): void {
  for (let index = 0; index < NOTE_SAMPLE_COUNT; index++) {
    const timeSec = index / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, timeSec / ATTACK_SEC) * Math.exp(-DECAY_PER_SEC * timeSec);
    loop[(startIndex + index) % loop.length] +=
      NOTE_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * timeSec);
  }
}

/** Returns a music-box tune. `seed` selects its key, tempo and pattern. */
export function synthesizeTune(seed: number, durationSec: number): Int16Array {
  const arpeggio = ARPEGGIOS[seed % ARPEGGIOS.length];
  const stepSampleCount = 1_800 + (seed % 5) * 200;
  const getFrequency = (semitones: number): number => 330 * 2 ** ((semitones + (seed % 7)) / 12);

  const loop = new Int16Array(CHORDS.length * arpeggio.length * stepSampleCount);
  for (const [barIndex, chord] of CHORDS.entries()) {
    const barStart = barIndex * arpeggio.length * stepSampleCount;
    addNote(loop, barStart, getFrequency(chord[0] - 12));
    for (const [stepIndex, noteIndex] of arpeggio.entries()) {
      addNote(loop, barStart + stepIndex * stepSampleCount, getFrequency(chord[noteIndex]));
    }
  }

  const sampleCount = durationSec * SAMPLE_RATE_HZ;
  return new Int16Array(sampleCount).map((_sample, index) => {
    const fadeOutGain = Math.min(1, (sampleCount - index) / SAMPLE_RATE_HZ);
    return loop[index % loop.length] * fadeOutGain;
  });
}
