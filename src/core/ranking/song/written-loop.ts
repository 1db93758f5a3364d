import { DRUMS, type Drum } from '@/core/music/drum-part';

/** For each sixteenth as it is written, swung or not, the chance that the drum is played there. */
export type WrittenBar = Readonly<Record<Drum, readonly number[]>>;

/** One of the song's beats. */
export interface WrittenLoop {
  /** Of the time in which drums play. */
  readonly share: number;
  readonly bars: readonly WrittenBar[];
}

export const mapDrums = <Value>(valueOf: (drum: Drum) => Value): Record<Drum, Value> => ({
  kick: valueOf(DRUMS[0]),
  snare: valueOf(DRUMS[1]),
  hat: valueOf(DRUMS[2]),
});

/** The loop begun `slots` sixteenths later. */
export function turnBars(bars: readonly WrittenBar[], slots: number): readonly WrittenBar[] {
  if (slots === 0) return bars;
  return bars.map((bar, index) => {
    const next = bars[(index + 1) % bars.length];
    return mapDrums((drum) => bar[drum].slice(slots).concat(next[drum].slice(0, slots)));
  });
}
