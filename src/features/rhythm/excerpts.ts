import { indexOfMax, sum } from './numbers';
import type { MonoAudio } from './types';

const EXCERPT_SEC = 31;
/** Up to this many excerpts cover a song whole. A longer song gets one a minute. */
const EXCERPTS_END_TO_END = 3;
const PROBES_PER_SEC = 256;
/** About -80 dB: dither, and nothing else. */
const SILENT_RMS = 1e-4;

export interface Excerpt {
  readonly audio: MonoAudio;
  readonly rms: number;
}

function powerBySecond({ samples, sampleRate }: MonoAudio): Float64Array {
  const powers = new Float64Array(Math.floor(samples.length / sampleRate));
  for (let second = 0; second < powers.length; second++) {
    let total = 0;
    let squares = 0;
    for (let probe = 0; probe < PROBES_PER_SEC; probe++) {
      // Uneven steps, so that no steady click can fall between the probes every time.
      const sample =
        samples[Math.floor((second + ((probe * 0.618034 + second * 0.414214) % 1)) * sampleRate)];
      total += sample;
      squares += sample * sample;
    }
    powers[second] = Math.max(0, squares / PROBES_PER_SEC - (total / PROBES_PER_SEC) ** 2);
  }
  return powers;
}

/** Splits the song into equal parts and takes the loudest stretch of each. Silence gives none. */
export function chooseExcerpts(song: MonoAudio): Excerpt[] {
  const powers = powerBySecond(song);
  const count = Math.max(
    Math.min(EXCERPTS_END_TO_END, Math.ceil(powers.length / EXCERPT_SEC)),
    Math.round(powers.length / 60),
  );
  const partSec = Math.floor(powers.length / count);
  const lengthSec = Math.min(EXCERPT_SEC, partSec);
  return Array.from({ length: count }, (_, part) => {
    const starts = Array.from({ length: partSec - lengthSec + 1 }, (_, offset) => part * partSec + offset);
    const energies = starts.map((start) => sum(powers, start, start + lengthSec));
    const loudest = indexOfMax(energies);
    const from = Math.round(starts[loudest] * song.sampleRate);
    const samples = song.samples.subarray(from, from + Math.round(lengthSec * song.sampleRate));
    return { audio: { samples, sampleRate: song.sampleRate }, rms: Math.sqrt(energies[loudest] / lengthSec) };
  }).filter(({ rms }) => rms > SILENT_RMS);
}
