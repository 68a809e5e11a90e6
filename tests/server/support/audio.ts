import { readFileSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_RATE_HZ = 8_000;

export function readAudioFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures', fileName));
}

/** Returns an 8-bit mono WAV file whose samples repeat `fill`. */
export function buildWav(durationSec, fill = 128) {
  const samples = Buffer.alloc(Math.round(durationSec * SAMPLE_RATE_HZ), fill);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per sample
  header.writeUInt16LE(8, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

export function buildAudioForm(
  content = buildWav(1),
  { fieldName = 'audio', fileName = 'dictation.m4a', type = 'audio/mp4' } = {},
) {
  const form = new FormData();
  form.append(fieldName, new Blob([content], { type }), fileName);
  return form;
}
