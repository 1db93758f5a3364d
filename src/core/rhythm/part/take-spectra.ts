import { newTable, type Table } from './table';
import type { Subbands } from '../signal/bands';
import type { Recording } from '../signal/recording';
import { shortTimeFft } from '../signal/short-time-fft';
import { SAMPLES_PER_TICK } from '../signal/timebase';
import { eachInSlices } from '../sliced';
import type { Sliced } from '../types';

/** 18 s at a time, with 0.4 s to either side: room for the longest window, and for the filters to settle. */
const [STRETCH_TICKS, MARGIN_TICKS] = [3072, 64];

/** A spectrum that is taken again and again through a song, and the row that is kept of each. */
export interface Probe {
  readonly subband: keyof Subbands;
  readonly size: number;
  /** Their middles, in seconds and in order. */
  readonly times: readonly number[];
  readonly width: number;
  readonly write: (bins: Float64Array, out: Float32Array, at: number) => void;
}

/** Takes all in one walk through the song, since its later subbands have to be filtered again. */
export function* takeSpectra<Name extends string>(
  { between, ticks, sampleRate, startSec }: Recording,
  probes: Readonly<Record<Name, Probe>>,
): Sliced<Record<Name, Table>> {
  const walks = Object.entries<Probe>(probes).map(([name, probe]) => ({
    name,
    probe,
    table: newTable(probe.times.length, probe.width),
    next: 0,
  }));
  const secAt = (tick: number) => startSec + (tick * SAMPLES_PER_TICK) / sampleRate;
  for (let from = 0; from < ticks; from += STRETCH_TICKS) {
    const to = from + STRETCH_TICKS;
    const first = Math.max(0, from - MARGIN_TICKS);
    const bands = yield* between(first, to + MARGIN_TICKS);
    const [firstSec, endSec] = [secAt(first), to < ticks ? secAt(to) : Infinity];
    for (const walk of walks) {
      const { probe, table, next } = walk;
      const { times, width, write } = probe;
      while (walk.next < times.length && times[walk.next] < endSec) walk.next++;
      const binsAround = shortTimeFft(bands[probe.subband], probe.size);
      yield* eachInSlices('drumPart', walk.next - next, (i) =>
        write(binsAround((times[next + i] - firstSec) * sampleRate), table.values, (next + i) * width),
      );
    }
  }
  return Object.fromEntries(walks.map(({ name, table }) => [name, table])) as Record<Name, Table>;
}
