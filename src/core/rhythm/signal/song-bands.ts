import { ANALYSIS_RATE, type MonoAudio } from '@/core/audio/mono-audio';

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

/** The subbands of the first 200 s are held, in 7 MB. Later ones are filtered again when they are needed. */
const HELD_TICKS = 135 * TICKS_PER_SLICE;

export interface SongBands extends Pick<Bands, 'energies'> {
  readonly ticks: number;
  /** The bands from one tick up to another, or to the song's end. The next call may overwrite them. */
  readonly between: (from: number, to: number) => Sliced<Bands>;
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

/** Takes every band's energy through a song, so that memory grows by those alone. */
export function* measureBands(audio: MonoAudio, rate = ANALYSIS_RATE): Sliced<SongBands> {
  const sound = resample(audio, rate, TICKS_PER_SLICE * SAMPLES_PER_TICK);
  const ticks = Math.floor(sound.length / SAMPLES_PER_TICK);
  const energies = newEnergies(ticks);
  const held = newSubbands(Math.min(ticks, HELD_TICKS));
  const newSpare = (length: number) => ({
    length,
    energies: newEnergies(length),
    subbands: newSubbands(length),
  });
  let spare = newSpare(TICKS_PER_SLICE);
  yield* fillBands(sound, 0, ticks, (from, to) =>
    to <= HELD_TICKS ? cut(energies, from, to, held) : cut(energies, from, to, spare.subbands, 0),
  );
  function* between(first: number, end: number): Sliced<Bands> {
    const last = Math.min(ticks, end);
    if (last <= HELD_TICKS) return cut(energies, first, last, held);
    if (spare.length < last - first) spare = newSpare(last - first);
    yield* fillBands(sound, first, last, (from, to) =>
      cut(spare.energies, from - first, to - first, spare.subbands),
    );
    return cut(energies, first, last, spare.subbands, 0);
  }
  return { energies, ticks, between };
}
