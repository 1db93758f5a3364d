import { beatBpm } from '@/core/music/pedal-tempo';
import { mean, sum } from '@/lib/numbers';

import type { SongDescription } from '../types';
import { at } from './named-beats';
import { turnBars, type WrittenBar, type WrittenLoop } from './written-loop';

/** Reggae's own tempos end here, and their doubles begin there. */
const FASTEST_BPM = 100;
const SLOWEST_DOUBLED_BPM = 135;
/** From one drop to the next are eight of reggae's sixteenths. The drop is the fifth, unless it was taken for the first. */
const SIXTEENTHS = 8;
const DROP = 4;
/** Rock often has a lone kick on 1, and hardly ever a surer kick on 3 than on 1, so less is asked there. */
const LEAST_EVIDENCE = { [DROP]: -0.45, 0: 0.3 };
const LEAST_KICK = 0.6;
/** Under one digit of a row. */
const LEAST_TRACE = 0.08;
/** Without a skank, a firm snare on the drop may be a plain backbeat, so its kick must stand out clearly. */
const CLEARLY_LONE = 0.3;
/** A skank is no snare, so it is often heard only faintly. */
const FAINT_SKANK = 0.25;
const MOST_SYNCOPATION = 0.55;
/** What is left of the bass's and the guitar's notes, which passed for kick and snare. */
const OFF_THE_DROP = 0.3;

/** The song's mean chances from one drop to the next, which is `period` of its slots. */
function meanRow(loops: readonly WrittenLoop[], drum: 'kick' | 'snare', period: number): number[] {
  const inBar = (row: readonly number[], slot: number) => (row[slot] + row[(slot + period) % row.length]) / 2;
  return Array.from({ length: SIXTEENTHS }, (_, sixteenth) => {
    const slot = (sixteenth * period) / SIXTEENTHS;
    return sum(loops.map(({ share, bars }) => share * mean(bars.map((bar) => inBar(bar[drum], slot)))));
  });
}

function dropsOn(drop: 0 | typeof DROP, kick: readonly number[], snare: readonly number[]): boolean {
  const lone = kick[drop] - Math.max(kick[DROP - drop], at(kick, 2, 6));
  const rim = snare[drop] - snare[DROP - drop];
  const skank = at(snare, 2, 6);
  return (
    kick[drop] >= LEAST_KICK &&
    Math.max(kick[1], kick[3], kick[5], kick[7]) <= MOST_SYNCOPATION &&
    lone >= (skank > Math.min(snare[drop], FAINT_SKANK) ? LEAST_TRACE : CLEARLY_LONE) &&
    rim >= LEAST_TRACE &&
    lone + rim - skank >= LEAST_EVIDENCE[drop]
  );
}

function onlyTheDrops({ kick, snare, hat }: WrittenBar, period: number): WrittenBar {
  const thinned = (row: readonly number[]) =>
    row.map((chance, slot) =>
      slot % period === period / 2 ? Math.max(kick[slot], snare[slot]) : OFF_THE_DROP * chance,
    );
  return { kick: thinned(kick), snare: thinned(snare), hat };
}

/**
 * Reggae is mostly counted at double tempo, where the guitar's skank passes for a doubtful backbeat, and the bass for a
 * kick. It shows by one kick that stands out, with a trace of the rim on it. Gives the loops as they are played, or null.
 */
export function readOneDrop(song: SongDescription, loops: readonly WrittenLoop[]): WrittenLoop[] | null {
  const bpm = beatBpm(song);
  if (song.timeSig !== '4/4' || (bpm > FASTEST_BPM && bpm < SLOWEST_DOUBLED_BPM)) return null;
  const period = bpm > FASTEST_BPM ? 2 * SIXTEENTHS : SIXTEENTHS;
  const [kick, snare] = [meanRow(loops, 'kick', period), meanRow(loops, 'snare', period)];
  const drop = ([DROP, 0] as const).find((sixteenth) => dropsOn(sixteenth, kick, snare));
  if (drop === undefined) return null;
  return loops.map(({ share, bars }) => ({
    share,
    bars: turnBars(bars, drop === DROP ? 0 : period / 2).map((bar) => onlyTheDrops(bar, period)),
  }));
}
