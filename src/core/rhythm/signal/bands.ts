import { meanOf, viewOf } from './curve';
import { newMemory, splitInFour, splitInTwo } from './filter-bank';
import type { Resampled } from './resample';
import { SAMPLES_PER_TICK } from './timebase';
import type { Sliced } from '../types';

/** Six bands that end at 86, 172, 345, 690, 1,380 and 2,760 Hz. */
export const OCTAVES = 6;
/** Then four bands that end at 4.1, 5.5, 8.3 and 11 kHz. */
export const FILTER_BANDS = OCTAVES + 4;
/** A second and a half: 3 ms on Hermes, and 15 if it is resampled from 96 kHz. */
export const TICKS_PER_SLICE = 256;
/** Full scale is 1, and a float file may pass it, but not by 20 dB. */
const LOUDEST_SAMPLE = 10;

/** The low end of a signal at a lower rate: `stride` times fewer samples, each `stride` times too loud. */
export interface Subband {
  readonly samples: Float32Array;
  readonly stride: number;
}

export const SUBBAND_STRIDES = { body: 4, notes: 8, bass: 32 };

export interface Subbands {
  /** Under 2,760 Hz. */
  readonly body: Subband;
  /** Under 1,380 Hz. */
  readonly notes: Subband;
  /** Under 345 Hz. */
  readonly bass: Subband;
}

export interface Bands extends Subbands {
  /** For each band and tick, the sum of squares. `POWER_SCALES` turns it into the mean power. */
  readonly energies: readonly Float32Array[];
}

/** How many of the song's samples each band's sample stands for. */
const STRIDES = [128, 128, 64, 32, 16, 8, 8, 8, 4, 4];
export const POWER_SCALES = STRIDES.map((stride) => 1 / (stride * SAMPLES_PER_TICK));

/** A recording's offset from zero is followed this slowly, under 1 Hz, and is no part of its bass. */
const OFFSET_RATE = 0.02;

/** The lowest band has one sample a tick. Gives the offset to go on from. */
function measureLowest(samples: Float32Array, energy: Float32Array, offset: number): number {
  for (let tick = 0, count = samples.length; tick < count; tick++) {
    const swing = samples[tick] - offset;
    offset += OFFSET_RATE * swing;
    energy[tick] = swing * swing;
  }
  return offset;
}

/** A split may write over its own input, since it writes behind where it reads, so all share one `scratch`. */
function split(
  sound: Float32Array,
  out: Bands,
  scratch: Float32Array,
  memories: Float64Array[],
): Float32Array {
  const { energies: energy, body, notes, bass } = out;
  const spare = (stride: number) => viewOf(scratch, 0, sound.length / stride);
  const quarters = { first: body.samples, second: spare(4), thirdEnergy: energy[8], fourthEnergy: energy[9] };
  splitInFour(sound, quarters, memories[9]);
  if (!Number.isFinite(meanOf(energy[9]))) {
    // A damaged float file can hold a NaN or an infinity, which would ring through the rest of the song.
    const mended = sound.map((sample) => (Math.abs(sample) < LOUDEST_SAMPLE ? sample : 0));
    splitInFour(mended, quarters, memories[9].fill(0));
  }
  splitInTwo(spare(4), { lower: spare(8), lowerEnergy: energy[7], upperEnergy: energy[6] }, memories[6]);
  let lower = body.samples;
  for (let band = OCTAVES - 1; band > 0; band--) {
    const input = lower;
    lower = [notes, bass].find(({ stride }) => stride === STRIDES[band])?.samples ?? spare(STRIDES[band]);
    splitInTwo(input, { lower, lowerEnergy: energy[band - 1], upperEnergy: energy[band] }, memories[band]);
  }
  return lower;
}

/** Filters the ticks from one up to another, a slice at a time, into the room that is given for each slice. */
export function* fillBands(
  sound: Resampled,
  first: number,
  last: number,
  roomFor: (from: number, to: number) => Bands,
): Sliced<void> {
  const memories = STRIDES.map(() => newMemory(3));
  const scratch = new Float32Array((TICKS_PER_SLICE * SAMPLES_PER_TICK) / 4);
  for (let from = first, offset = 0; from < last; from += TICKS_PER_SLICE) {
    yield 'spectrum';
    const to = Math.min(last, from + TICKS_PER_SLICE);
    const room = roomFor(from, to);
    const samples = sound.read(from * SAMPLES_PER_TICK, (to - from) * SAMPLES_PER_TICK);
    offset = measureLowest(split(samples, room, scratch, memories), room.energies[0], offset);
  }
}
