import { writeFileSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_RATE_HZ = 22_050;
const DURATION_SEC = 1.5;
const ATTACK_SEC = 0.04;
const RELEASE_SEC = 0.25;
const PEAK_AMPLITUDE = 0.9;
/** A B-flat minor triad. The second root is detuned so that the two beat like a pair of air horns. */
const HORN_FREQUENCIES_HZ = [233.1, 234.6, 277.2, 349.2];
const HARMONIC_COUNT = 20;
/** Harmonics near this frequency are boosted, because a phone speaker reproduces little bass. */
const FORMANT_HZ = 1_200;

function computeHornSample(frequencyHz: number, timeSec: number): number {
  // The pitch starts 6% flat and settles as the air pressure builds.
  const phase = 2 * Math.PI * frequencyHz * (timeSec + 0.003 * Math.exp(-timeSec / 0.05));
  let sample = 0;
  for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
    const formantGain = 1 + 2 * Math.exp(-(((harmonic * frequencyHz - FORMANT_HZ) / 700) ** 2));
    sample += (formantGain / harmonic) * Math.sin(harmonic * phase + harmonic ** 2);
  }
  return sample;
}

function computeSample(timeSec: number): number {
  const envelope = Math.min(1, timeSec / ATTACK_SEC, (DURATION_SEC - timeSec) / RELEASE_SEC);
  const mix = HORN_FREQUENCIES_HZ.reduce(
    (sum, frequencyHz) => sum + computeHornSample(frequencyHz, timeSec),
    0,
  );
  // Soft clipping raises the loudness and keeps the sample within -1 to 1.
  return PEAK_AMPLITUDE * envelope * Math.tanh(mix / HORN_FREQUENCIES_HZ.length);
}

/** Encodes `samples`, each from -1 to 1, as 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * 2);
  samples.forEach((sample, index) => data.writeInt16LE(Math.round(sample * 32_767), index * 2));

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // bytes per second
  header.writeUInt16LE(2, 32); // bytes per frame
  header.writeUInt16LE(16, 34); // bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const hornSamples = Array.from({ length: DURATION_SEC * SAMPLE_RATE_HZ }, (_, index) =>
  computeSample(index / SAMPLE_RATE_HZ),
);
writeFileSync(path.resolve(__dirname, '../../assets/horn.wav'), encodeWav(hornSamples));
