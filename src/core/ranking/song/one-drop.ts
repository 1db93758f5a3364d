import { beatBpm } from '@/core/music/pedal-tempo';
import { mean, sum } from '@/lib/numbers';

import type { SongDescription } from '../types';
import { at } from './named-beats';
import { turnBars, type WrittenBar, type WrittenLoop } from './written-loop';

const SLOWEST_DOUBLED_BPM = 135;
/** In sixteenths. A one drop that is counted twice as fast falls on 3, or on 1 if it was taken for the downbeat. */
const DROP = 8;
/** Rock often has a lone kick on 1, and hardly ever a surer kick on 3 than on 1, so less is asked there. */
const LEAST_EVIDENCE = { [DROP]: -0.45, 0: 0.3 };
const LEAST_KICK = 0.6;
/** Under one digit of a row. */
const LEAST_TRACE = 0.08;
const MOST_SYNCOPATION = 0.55;
/** What is left of the bass's and the guitar's notes, which passed for kick and snare. */
const OFF_THE_DROP = 0.3;

const meanRow = (loops: readonly WrittenLoop[], drum: 'kick' | 'snare') =>
  loops[0].bars[0][drum].map((_, slot) =>
    sum(loops.map(({ share, bars }) => share * mean(bars.map((bar) => bar[drum][slot])))),
  );

function dropsOn(drop: 0 | typeof DROP, kick: readonly number[], snare: readonly number[]): boolean {
  const lone = kick[drop] - Math.max(kick[DROP - drop], at(kick, 4, 12));
  const rim = snare[drop] - snare[DROP - drop];
  return (
    kick[drop] >= LEAST_KICK &&
    Math.max(kick[2], kick[6], kick[10], kick[14]) <= MOST_SYNCOPATION &&
    lone >= LEAST_TRACE &&
    rim >= LEAST_TRACE &&
    lone + rim - at(snare, 4, 12) >= LEAST_EVIDENCE[drop]
  );
}

function onlyTheDrop({ kick, snare, hat }: WrittenBar): WrittenBar {
  const thinned = (row: readonly number[]) =>
    row.map((chance, slot) => (slot === DROP ? Math.max(kick[DROP], snare[DROP]) : OFF_THE_DROP * chance));
  return { kick: thinned(kick), snare: thinned(snare), hat };
}

/**
 * Reggae is mostly counted at double tempo, where the guitar's skank passes for a doubtful backbeat. It shows by
 * one kick a bar that stands out, with a trace of the rim on it. Gives the loops as the drummer plays them, or null.
 */
export function readOneDrop(song: SongDescription, loops: readonly WrittenLoop[]): WrittenLoop[] | null {
  if (song.timeSig !== '4/4' || beatBpm(song) < SLOWEST_DOUBLED_BPM) return null;
  const [kick, snare] = [meanRow(loops, 'kick'), meanRow(loops, 'snare')];
  const drop = ([DROP, 0] as const).find((slot) => dropsOn(slot, kick, snare));
  if (drop === undefined) return null;
  return loops.map(({ share, bars }) => ({ share, bars: turnBars(bars, DROP - drop).map(onlyTheDrop) }));
}
