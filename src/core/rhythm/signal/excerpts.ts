import { ANALYSIS_RATE, type MonoAudio } from '@/core/audio/mono-audio';
import { clamp, indexOfMax, sum } from '@/lib/numbers';

import type { Bands } from './bands';
import { viewOf } from './curve';
import { fromFirstSound } from './first-sound';
import type { Recording } from './recording';
import { SAMPLES_PER_TICK } from './timebase';
import type { Sliced } from '../types';

const EXCERPT_SEC = 20;
/** A song too short for two excerpts gets a longer one. */
const ONLY_EXCERPT_SEC = 32;
/** A song gets this many if it has room, and a long one gets one a minute. */
const USUAL_EXCERPTS = 3;
/** Where a part is evenly loud, its middle stands for it best. */
const CENTRE_PULL = 0.5;
const PROBES_PER_SEC = 256;
/** -100 dB, under the last bit of a 16-bit file. A float file may hold music far below that file's range. */
const SILENT_RMS = 1e-5;

export interface Excerpt {
  readonly audio: MonoAudio;
  readonly rms: number;
  /** Its stretch of the whole song's bands, which spares filtering it again. */
  readonly bands?: () => Sliced<Bands>;
}

/** Its ticks are counted from the song's first sound. */
export interface PlacedExcerpt extends Excerpt {
  readonly fromTick: number;
  readonly toTick: number;
}

function powerBySecond({ samples, sampleRate }: MonoAudio): Float64Array {
  const powers = new Float64Array(Math.floor(samples.length / sampleRate));
  for (let second = 0, seconds = powers.length; second < seconds; second++) {
    let total = 0;
    let squares = 0;
    for (let probe = 0; probe < PROBES_PER_SEC; probe++) {
      // Uneven steps, so that no steady click can fall between the probes every time.
      const turns = probe * 0.618034 + second * 0.414214;
      const sample = samples[((second + turns - (turns | 0)) * sampleRate) | 0] || 0;
      total += sample;
      squares += sample * sample;
    }
    powers[second] = Math.max(0, squares / PROBES_PER_SEC - (total / PROBES_PER_SEC) ** 2);
  }
  return powers;
}

/** Splits the song into equal parts and takes the loudest stretch of each. Silence gives none. */
export function chooseExcerpts(audio: MonoAudio): PlacedExcerpt[] {
  const song = fromFirstSound(audio);
  const { sampleRate } = song;
  const powers = powerBySecond(song);
  const count = Math.max(
    clamp(Math.floor(powers.length / EXCERPT_SEC), 1, USUAL_EXCERPTS),
    Math.round(powers.length / 60),
  );
  const partSec = Math.floor(powers.length / count);
  const lengthSec = Math.min(count === 1 ? ONLY_EXCERPT_SEC : EXCERPT_SEC, partSec);
  return Array.from({ length: count }, (_, part) => {
    const starts = Array.from({ length: partSec - lengthSec + 1 }, (_, offset) => part * partSec + offset);
    const energies = starts.map((start) => sum(powers, start, start + lengthSec));
    const offCentre = (offset: number) => Math.abs((offset + 0.5) / starts.length - 0.5);
    const loudest = indexOfMax(
      energies.map((energy, offset) => energy * (1 - CENTRE_PULL * offCentre(offset))),
    );
    const ticksIn = (sec: number) => Math.floor((sec * ANALYSIS_RATE) / SAMPLES_PER_TICK);
    const fromTick = ticksIn(starts[loudest]);
    const from = Math.round((fromTick * SAMPLES_PER_TICK * sampleRate) / ANALYSIS_RATE);
    const to = Math.min(song.samples.length, from + Math.round(lengthSec * sampleRate));
    return {
      audio: { samples: viewOf(song.samples, from, to), sampleRate },
      rms: Math.sqrt(energies[loudest] / lengthSec),
      fromTick,
      toTick: fromTick + ticksIn(lengthSec),
    };
  }).filter(({ rms }) => rms > SILENT_RMS);
}

export const withBands = (excerpt: PlacedExcerpt, { excerptBands }: Recording): Excerpt => ({
  ...excerpt,
  bands: () => excerptBands(excerpt.fromTick, excerpt.toTick),
});
