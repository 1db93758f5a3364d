import type { SwingUnit } from '@/features/rhythm/types';

import { digitPositions, toAccents } from '../bar';
import { readTimeSig } from '../time-signature';
import type { Bar } from '../types';
import type { Loop, LoopHit } from './song-file';

// General MIDI drum notes.
const KICKS = [35, 36];
const SNARES = [37, 38, 40];
const HATS = [42, 44, 46, 51, 53, 59];

/** Under this many hat hits a quarter, another drum keeps the time. */
const FEWEST_HATS = 0.9;
/** An offbeat this late in its pair swings, as in a song. */
const SWING_FROM = 0.58;

export interface LoopMeasure extends Bar {
  readonly hatsPerQuarter: number;
}

const playedOn = (hits: readonly LoopHit[], notes: readonly number[]) =>
  hits.filter(({ note }) => notes.includes(note));

/** Where the hits between `from` and `to` of each span fall. */
function phasesWithin(hits: readonly LoopHit[], span: number, from: number, to: number): number[] {
  return hits
    .map(({ at }) => at / span - Math.floor(at / span))
    .filter((phase) => phase >= from && phase < to);
}

function swings(offbeats: number[], quarters: number): boolean {
  return (
    offbeats.length >= quarters / 8 && offbeats.sort((a, b) => a - b)[offbeats.length >> 1] >= SWING_FROM
  );
}

function measureSwing(hits: readonly LoopHit[], quarters: number): SwingUnit | null {
  if (swings(phasesWithin(hits, 1, 0.42, 0.72), quarters)) return 'eighth';
  return swings(phasesWithin(hits, 1 / 2, 0.38, 0.8), quarters) ? 'sixteenth' : null;
}

/** Hits that land together, like a ride over a pedalled hat, are one stroke. */
function countStrokes(hits: readonly LoopHit[]): number {
  const times = hits.map(({ at }) => at).sort((a, b) => a - b);
  return times.filter((at, index) => index === 0 || at - times[index - 1] > 1 / 12).length;
}

function measureHats(hits: readonly LoopHit[], quarters: number): number {
  let strokes = countStrokes(playedOn(hits, HATS));
  if (strokes < FEWEST_HATS * quarters) {
    for (const note of new Set(hits.map((hit) => hit.note))) {
      strokes = Math.max(strokes, countStrokes(playedOn(hits, [note])));
    }
  }
  return Math.round((strokes / quarters) * 10) / 10;
}

function measureAccents(hits: readonly LoopHit[], positions: readonly number[], barQuarters: number): string {
  const levels = positions.map(() => 0);
  for (const { at, velocity } of hits) {
    const phase = at / barQuarters - Math.floor(at / barQuarters);
    let digit = 0;
    while (digit < positions.length && phase > (positions[digit] + (positions[digit + 1] ?? 1)) / 2) digit++;
    levels[digit % positions.length] += velocity;
  }
  return toAccents(levels);
}

export function measureLoop({ timeSig, bars, hits }: Loop): LoopMeasure {
  const { sixteenths, family } = readTimeSig(timeSig);
  const barQuarters = sixteenths / 4;
  const quarters = bars * barQuarters;
  // Bars of eighths do not keep the quarter-note pairs that swing is measured in.
  const swingUnit =
    family !== 'compound' && Number.isInteger(barQuarters) ? measureSwing(hits, quarters) : null;
  const positions = digitPositions(timeSig, swingUnit);
  return {
    timeSig,
    swingUnit,
    hatsPerQuarter: measureHats(hits, quarters),
    kickAccents: measureAccents(playedOn(hits, KICKS), positions, barQuarters),
    snareAccents: measureAccents(playedOn(hits, SNARES), positions, barQuarters),
  };
}
