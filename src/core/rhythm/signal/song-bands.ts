import { ANALYSIS_RATE, type MonoAudio } from '@/core/audio/mono-audio';
import { clamp } from '@/lib/numbers';

import {
  fillBands,
  FILTER_BANDS,
  SUBBAND_STRIDES,
  TICKS_PER_SLICE,
  type Bands,
  type Subband,
  type Subbands,
} from './bands';
import { viewOf } from './curve';
import { resample } from './resample';
import { SAMPLES_PER_TICK } from './timebase';
import type { Sliced } from '../types';

/**
 * A song of up to 200 s has its subbands held, in 7 MB. A longer one needs the room for its steps, so it holds
 * that much less of them, and the rest are filtered again when they are needed.
 */
const MOST_HELD_TICKS = 135 * TICKS_PER_SLICE;

/** Gives the bands from one tick up to another, or to the song's end. The next call may overwrite them. */
export type BandsBetween = (from: number, to: number) => Sliced<Bands>;

export interface SongBands extends Pick<Bands, 'energies'> {
  readonly ticks: number;
  readonly between: BandsBetween;
}

const newEnergies = (ticks: number) => Array.from({ length: FILTER_BANDS }, () => new Float32Array(ticks));

function newSubbands(ticks: number): Subbands {
  const subband = (stride: number) => ({
    samples: new Float32Array((ticks * SAMPLES_PER_TICK) / stride),
    stride,
  });
  const { body, notes, bass } = SUBBAND_STRIDES;
  return { body: subband(body), notes: subband(notes), bass: subband(bass) };
}

/** Some ticks of the energies, and as many of the subbands from `at` on, without a copy. */
function cut(
  energies: Bands['energies'],
  from: number,
  to: number,
  { body, notes, bass }: Subbands,
  at = from,
): Bands {
  const [first, last] = [at * SAMPLES_PER_TICK, (at + to - from) * SAMPLES_PER_TICK];
  const stretchOf = ({ samples, stride }: Subband) => ({
    samples: viewOf(samples, first / stride, last / stride),
    stride,
  });
  return {
    energies: energies.map((energy) => viewOf(energy, from, to)),
    body: stretchOf(body),
    notes: stretchOf(notes),
    bass: stretchOf(bass),
  };
}

function openSound(audio: MonoAudio, rate: number) {
  const sound = resample(audio, rate, TICKS_PER_SLICE * SAMPLES_PER_TICK);
  return { sound, ticks: Math.floor(sound.length / SAMPLES_PER_TICK) };
}

/** Filters each stretch when it is asked for, all into the same room. */
export function filterStretches(audio: MonoAudio, rate = ANALYSIS_RATE): BandsBetween {
  const { sound, ticks } = openSound(audio, rate);
  let [energies, subbands] = [newEnergies(0), newSubbands(0)];
  return function* (first, end) {
    const count = Math.min(ticks, end) - first;
    if (energies[0].length < count) [energies, subbands] = [newEnergies(count), newSubbands(count)];
    yield* fillBands(sound, first, first + count, (from, to) =>
      cut(energies, from - first, to - first, subbands),
    );
    return cut(energies, 0, count, subbands);
  };
}

/** Takes every band's energy through a song. */
export function* measureBands(audio: MonoAudio, rate = ANALYSIS_RATE): Sliced<SongBands> {
  const { sound, ticks } = openSound(audio, rate);
  const heldSlices = Math.floor((2 * MOST_HELD_TICKS - ticks) / TICKS_PER_SLICE);
  const heldTicks = clamp(heldSlices * TICKS_PER_SLICE, 0, ticks);
  const [energies, held, spare] = [newEnergies(ticks), newSubbands(heldTicks), newSubbands(TICKS_PER_SLICE)];
  yield* fillBands(sound, 0, ticks, (from, to) =>
    to <= heldTicks ? cut(energies, from, to, held) : cut(energies, from, to, spare, 0),
  );
  const filterAgain = filterStretches(audio, rate);
  function* between(from: number, end: number): Sliced<Bands> {
    const to = Math.min(ticks, end);
    return to <= heldTicks ? cut(energies, from, to, held) : yield* filterAgain(from, to);
  }
  return { energies, ticks, between };
}
