import { digitPositions, toAccents } from '@/core/music/bar';
import type { Bar } from '@/core/music/bar';
import type { SwingUnit } from '@/core/music/rhythm';
import { SWING_RATIO } from '@/core/music/rules';
import { readTimeSig } from '@/core/music/time-signature';

import type { Loop, LoopHit } from './song-file';

// General MIDI drum notes. The pedalled hat is left out: it marks beats, not their subdivision.
const KICKS = [35, 36];
const SNARES = [37, 38, 40];
const HATS = [42, 46, 51, 53, 59];

/** Under this many hat hits a quarter, another drum keeps the time. */
const FEWEST_HATS = 0.9;
/** In quarter notes. */
const SAME_STROKE = 1 / 16;

interface LoopFeel {
  readonly swingUnit: SwingUnit | null;
  readonly hatsPerQuarter: number;
}

const playedOn = (hits: readonly LoopHit[], notes: readonly number[]) =>
  hits.filter(({ note }) => notes.includes(note));

const quartersIn = ({ timeSig, bars }: Loop) => (bars * readTimeSig(timeSig).sixteenths) / 4;

/** Bars of eighths do not keep the quarter-note pairs that swing is measured in. */
function canSwing({ timeSig }: Loop): boolean {
  const { sixteenths, family } = readTimeSig(timeSig);
  return family !== 'compound' && sixteenths % 4 === 0;
}

const fraction = (value: number) => value - Math.floor(value);

/** When the hits sound, counting as one stroke those that land together or in a flam. */
function strokeTimes(hits: readonly LoopHit[]): number[] {
  const times = hits.map(({ at }) => at).sort((a, b) => a - b);
  return times.filter((at, index) => index === 0 || at - times[index - 1] > SAME_STROKE);
}

/** Counts the strokes that fall within a stretch of each pair of notes, the pairs being `span` quarters long. */
function countWithin(times: readonly number[], span: number, from: number, to: number): number {
  return times.filter((at) => fraction(at / span) >= from && fraction(at / span) < to).length;
}

/** Late offbeats make swing when they are a habit, and not one roll or a burst of fast triplets. */
function measureSwing(loop: Loop): SwingUnit | null {
  if (!canSwing(loop)) return null;
  const quarters = quartersIn(loop);
  const times = strokeTimes(loop.hits);
  const isHabit = (late: number, others: number) => late >= quarters / 4 && late >= 1.5 * others;
  if (isHabit(countWithin(times, 1, SWING_RATIO, 0.72), countWithin(times, 1, 0.42, SWING_RATIO)))
    return 'eighth';
  const lateSixteenths = countWithin(times, 1 / 2, SWING_RATIO, 0.8);
  return isHabit(lateSixteenths, countWithin(times, 1 / 2, 0.25, SWING_RATIO)) ? 'sixteenth' : null;
}

function measureHats(hits: readonly LoopHit[], quarters: number): number {
  let strokes = strokeTimes(playedOn(hits, HATS)).length;
  if (strokes < FEWEST_HATS * quarters) {
    for (const note of new Set(hits.map((hit) => hit.note))) {
      strokes = Math.max(strokes, strokeTimes(playedOn(hits, [note])).length);
    }
  }
  return Math.round((strokes / quarters) * 10) / 10;
}

function measureAccents(hits: readonly LoopHit[], positions: readonly number[], barQuarters: number): string {
  // A roll counts once, by its loudest stroke.
  const loudestByStep = new Map<number, number>();
  for (const { at, velocity } of hits) {
    const phase = fraction(at / barQuarters);
    let digit = 0;
    while (digit < positions.length && phase > (positions[digit] + (positions[digit + 1] ?? 1)) / 2) digit++;
    const step = Math.floor(at / barQuarters) * positions.length + digit;
    if (step >= 0) loudestByStep.set(step, Math.max(velocity, loudestByStep.get(step) ?? 0));
  }
  const levels = positions.map(() => 0);
  loudestByStep.forEach((velocity, step) => (levels[step % positions.length] += velocity));
  return toAccents(levels);
}

export function measureFeel(loop: Loop): LoopFeel {
  // Fast jazz is played almost evenly, and a shuffle's verse may have no offbeats to measure.
  const titledSwing = loop.isTitledSwing && canSwing(loop) ? 'eighth' : null;
  return {
    swingUnit: measureSwing(loop) ?? titledSwing,
    hatsPerQuarter: measureHats(loop.hits, quartersIn(loop)),
  };
}

/** The kick and snare of all the loop's bars, averaged into one. */
export function measureBar(loop: Loop): Pick<Bar, 'kickAccents' | 'snareAccents'> {
  const barQuarters = quartersIn(loop) / loop.bars;
  const positions = digitPositions(loop.timeSig, measureSwing(loop));
  return {
    kickAccents: measureAccents(playedOn(loop.hits, KICKS), positions, barQuarters),
    snareAccents: measureAccents(playedOn(loop.hits, SNARES), positions, barQuarters),
  };
}
