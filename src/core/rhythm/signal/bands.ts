import { sum } from '@/lib/numbers';

import { newMemory, splitInFour, splitInTwo } from './filter-bank';
import { SAMPLES_PER_TICK } from './timebase';
import type { Sliced } from '../types';

/** Six bands that end at 86, 172, 345, 690, 1,380 and 2,760 Hz. */
export const OCTAVES = 6;
/** Then four bands that end at 4.1, 5.5, 8.3 and 11 kHz. */
export const FILTER_BANDS = OCTAVES + 4;
/** Three seconds, about 5 ms on Hermes. */
const TICKS_PER_SLICE = 512;
/** Full scale is 1, and a float file may pass it, but not by 20 dB. */
const LOUDEST_SAMPLE = 10;

/** The low end of a signal at a lower rate: `stride` times fewer samples, each `stride` times too loud. */
export interface Subband {
  readonly samples: Float32Array;
  readonly stride: number;
}

export interface Bands {
  /** For each band and tick, the sum of squares. `POWER_SCALES` turns it into the mean power. */
  readonly energies: readonly Float32Array[];
  /** Under 2,760 Hz. */
  readonly body: Subband;
  /** Under 1,380 Hz. */
  readonly notes: Subband;
  /** Under 345 Hz. */
  readonly bass: Subband;
}

/** How many of the song's samples each band's sample stands for. */
const STRIDES = [128, 128, 64, 32, 16, 8, 8, 8, 4, 4];
export const POWER_SCALES = STRIDES.map((stride) => 1 / (stride * SAMPLES_PER_TICK));

/** A recording's offset from zero is followed this slowly, under 1 Hz, and is no part of its bass. */
const OFFSET_RATE = 0.02;

/** The lowest band has one sample a tick. Gives the offset to go on from. */
function measureLowest(samples: Float32Array, energy: Float32Array, offset: number): number {
  for (let tick = 0; tick < samples.length; tick++) {
    const swing = samples[tick] - offset;
    offset += OFFSET_RATE * swing;
    energy[tick] = swing * swing;
  }
  return offset;
}

/** Filters a stretch at a time, so that only three low subbands are held for the whole song. */
export function* measureBands(samples: Float32Array): Sliced<Bands> {
  const ticks = Math.floor(samples.length / SAMPLES_PER_TICK);
  const samplesOf = (stride: number, count: number) => new Float32Array((count * SAMPLES_PER_TICK) / stride);
  const energies = STRIDES.map(() => new Float32Array(ticks));
  const kept = [4, 8, 32].map((stride) => ({ samples: samplesOf(stride, ticks), stride }));
  const [body, notes, bass] = kept;
  const memories = STRIDES.map(() => newMemory(3));
  // A split may write over its own input, since it writes behind where it reads.
  const scratch = samplesOf(4, TICKS_PER_SLICE);
  for (let from = 0, offset = 0; from < ticks; from += TICKS_PER_SLICE) {
    yield 'spectrum';
    const to = Math.min(ticks, from + TICKS_PER_SLICE);
    const energy = energies.map((band) => band.subarray(from, to));
    const stretch = ({ samples: whole, stride }: Subband) =>
      whole.subarray((from * SAMPLES_PER_TICK) / stride, (to * SAMPLES_PER_TICK) / stride);
    const spare = (stride: number) => scratch.subarray(0, ((to - from) * SAMPLES_PER_TICK) / stride);

    let lower = stretch(body);
    const quarters = { first: lower, second: spare(4), thirdEnergy: energy[8], fourthEnergy: energy[9] };
    const sound = stretch({ samples, stride: 1 });
    splitInFour(sound, quarters, memories[9]);
    if (!Number.isFinite(sum(energy[9]))) {
      // A damaged float file can hold an infinity, which would ring through the rest of the song.
      splitInFour(
        sound.map((sample) => (Math.abs(sample) < LOUDEST_SAMPLE ? sample : 0)),
        quarters,
        memories[9].fill(0),
      );
    }
    splitInTwo(spare(4), { lower: spare(8), lowerEnergy: energy[7], upperEnergy: energy[6] }, memories[6]);
    for (let band = OCTAVES - 1; band > 0; band--) {
      const input = lower;
      const subband = kept.find(({ stride }) => stride === STRIDES[band]);
      lower = subband ? stretch(subband) : spare(STRIDES[band]);
      splitInTwo(input, { lower, lowerEnergy: energy[band - 1], upperEnergy: energy[band] }, memories[band]);
    }
    offset = measureLowest(lower, energy[0], offset);
  }
  return { energies, body, notes, bass };
}
