import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import type { SoundName } from '@/core/cues/sounds';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 22_050;
const SILENCE_SAMPLE_RATE_HZ = 8000;
const SILENCE_DURATION_SEC = 3;
const PEAK_SAMPLE_VALUE = 0.92 * 32_767;
const ATTACK_SEC = 0.002;
const FADE_OUT_FRACTION = 0.2;

/** Amplitude as a function of time. */
type Signal = (timeSec: number) => number;

/** A decaying sine wave at `ratio` times the fundamental frequency. */
interface Overtone {
  ratio: number;
  gain: number;
  decaySec: number;
}

interface Sound {
  durationSec: number;
  /** Gain into the soft clipper, which raises loudness without raising the peak. */
  drive: number;
  notes: Signal[];
}

// Phone speakers reproduce little below 500 Hz, so every note lies above it.
const PITCH_HZ = { D5: 587.33, G5: 783.99, A5: 880, C6: 1046.5, E6: 1318.51, G6: 1567.98 };

// The modes of a struck gong are inharmonic. Near-equal pairs beat against each other.
const BELL_OVERTONES: Overtone[] = [
  { ratio: 1, gain: 0.8, decaySec: 0.9 },
  { ratio: 1.006, gain: 0.35, decaySec: 0.8 },
  { ratio: 2.43, gain: 1, decaySec: 0.6 },
  { ratio: 2.441, gain: 0.45, decaySec: 0.55 },
  { ratio: 4.21, gain: 0.7, decaySec: 0.35 },
  { ratio: 4.228, gain: 0.3, decaySec: 0.3 },
  { ratio: 6.32, gain: 0.5, decaySec: 0.16 },
  { ratio: 7.57, gain: 0.4, decaySec: 0.03 },
  { ratio: 8.71, gain: 0.35, decaySec: 0.07 },
  { ratio: 11.3, gain: 0.3, decaySec: 0.02 },
];

const WOOD_OVERTONES: Overtone[] = [
  { ratio: 1, gain: 1, decaySec: 0.028 },
  { ratio: 1.47, gain: 0.8, decaySec: 0.02 },
  { ratio: 2.09, gain: 0.9, decaySec: 0.014 },
  { ratio: 2.76, gain: 0.7, decaySec: 0.01 },
  { ratio: 3.93, gain: 0.6, decaySec: 0.006 },
  { ratio: 5.4, gain: 0.5, decaySec: 0.004 },
];

function createNote(startSec: number, frequencyHz: number, overtones: Overtone[]): Signal {
  return (timeSec) => {
    const elapsedSec = timeSec - startSec;
    if (elapsedSec < 0) return 0;

    let amplitude = 0;
    for (const { ratio, gain, decaySec } of overtones) {
      const phase = 2 * Math.PI * frequencyHz * ratio * elapsedSec;
      amplitude += gain * Math.exp(-elapsedSec / decaySec) * Math.sin(phase);
    }
    return amplitude * Math.min(1, elapsedSec / ATTACK_SEC);
  };
}

function createChime(startSec: number, frequencyHz: number, decaySec: number): Signal {
  return createNote(startSec, frequencyHz, [
    { ratio: 1, gain: 1, decaySec },
    { ratio: 2, gain: 0.35, decaySec: decaySec * 0.7 },
    { ratio: 3, gain: 0.15, decaySec: decaySec * 0.4 },
  ]);
}

const SOUNDS: Record<SoundName, Sound> = {
  beep: { durationSec: 0.14, drive: 1.8, notes: [createChime(0, PITCH_HZ.A5, 0.2)] },
  work: {
    durationSec: 0.55,
    drive: 2,
    notes: [
      createChime(0, PITCH_HZ.C6, 0.05),
      createChime(0.08, PITCH_HZ.E6, 0.05),
      createChime(0.16, PITCH_HZ.G6, 0.25),
    ],
  },
  rest: {
    durationSec: 0.65,
    drive: 2,
    notes: [createChime(0, PITCH_HZ.G5, 0.11), createChime(0.22, PITCH_HZ.D5, 0.25)],
  },
  finish: {
    durationSec: 1.15,
    drive: 2.2,
    notes: [
      createChime(0, PITCH_HZ.G5, 0.12),
      createChime(0.14, PITCH_HZ.C6, 0.12),
      createChime(0.28, PITCH_HZ.E6, 0.12),
      createChime(0.48, PITCH_HZ.C6, 0.3),
      createChime(0.5, PITCH_HZ.E6, 0.3),
      createChime(0.52, PITCH_HZ.G6, 0.35),
    ],
  },
  bell: {
    durationSec: 1.7,
    drive: 2.2,
    notes: [0, 0.24].map((startSec) => createNote(startSec, 830, BELL_OVERTONES)),
  },
  warning: {
    durationSec: 0.55,
    drive: 4,
    notes: [0, 0.17, 0.34].map((startSec) => createNote(startSec, 940, WOOD_OVERTONES)),
  },
};

function renderSamples({ durationSec, drive, notes }: Sound): number[] {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE_HZ);
  const amplitudes = Array.from({ length: sampleCount }, (_, index) =>
    notes.reduce((sum, note) => sum + note(index / SAMPLE_RATE_HZ), 0),
  );
  const peakAmplitude = amplitudes.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);

  return amplitudes.map((amplitude, index) => {
    const clippedAmplitude = Math.tanh((drive * amplitude) / peakAmplitude) / Math.tanh(drive);
    const fadeGain = Math.min(1, (1 - index / sampleCount) / FADE_OUT_FRACTION);
    return Math.round(clippedAmplitude * fadeGain * PEAK_SAMPLE_VALUE);
  });
}

function writeWaveFile(name: string, sampleRateHz: number, samples: number[]): void {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, sampleRateHz, '16', samples);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), waveFile.toBuffer());
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeWaveFile(name, SAMPLE_RATE_HZ, renderSamples(sound));
}

const silentSamples = new Array<number>(SILENCE_DURATION_SEC * SILENCE_SAMPLE_RATE_HZ).fill(0);
writeWaveFile('silence', SILENCE_SAMPLE_RATE_HZ, silentSamples);
