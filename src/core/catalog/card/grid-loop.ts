import { kitVoices } from './kit-voices';
import type { Loop } from './song-file';
import {
  FIRM_VELOCITY,
  MAX_LOOP_BARS,
  STEPS_PER_QUARTER,
  stepsPerBar,
  VOICE_LINES,
  type PatternHit,
  type PatternPart,
} from '../parts/types';

/** The sixteenths, triplets and swung sixteenths of a quarter note, and the next beat. */
const PLACES = [0, 2, 3, 4, 6, 8, 9, 10, STEPS_PER_QUARTER];
/** A loop still repeats when one firm hit differs in this many bars. */
const BARS_PER_STRAY_HIT = 8;

function nearestStep(quarters: number): number {
  const beat = Math.floor(quarters);
  const exact = (quarters - beat) * STEPS_PER_QUARTER;
  let place = 0;
  while (place + 1 < PLACES.length && exact > (PLACES[place] + PLACES[place + 1]) / 2) place++;
  return beat * STEPS_PER_QUARTER + PLACES[place];
}

/** A flam counts once, by its louder stroke. Pickups, and notes that are no drum, are left out. */
function snapHits({ timeSig, bars, hits }: Loop, kit: string | null): PatternHit[] {
  const voices = kitVoices(kit ?? '');
  const length = bars * stepsPerBar(timeSig);
  const loudest = new Map<string, PatternHit>();
  for (const { at, note, velocity } of hits) {
    const voice = voices.get(note);
    const nearest = nearestStep(at);
    if (voice === undefined || nearest < 0 || nearest > length) continue;
    const step = nearest % length;
    const key = voice + step;
    if (velocity > (loudest.get(key)?.velocity ?? 0)) loudest.set(key, { step, voice, velocity });
  }
  return [...loudest.values()];
}

/** Of the loop's stretches of `steps`, the one most like the others, and how many hits it gets wrong in all. */
function typicalStretch(firmHits: readonly PatternHit[], steps: number, stretches: number) {
  const hits = firmHits.filter(({ step }) => step < stretches * steps);
  const keys = hits.map(({ step, voice }) => voice + (step % steps));
  const uses = new Map<string, number>();
  for (const key of keys) uses.set(key, (uses.get(key) ?? 0) + 1);
  const savings = new Map<number, number>();
  hits.forEach(({ step }, index) => {
    const start = step - (step % steps);
    savings.set(start, (savings.get(start) ?? 0) + 2 * uses.get(keys[index])! - stretches);
  });
  const [start, saved] = [...savings].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0] ?? [0, 0];
  return { start, wrongHits: hits.length - saved };
}

/** The loop on the grid, cut to the fewest of its own bars that repeat into it, or else its most typical four. */
export function gridLoop(loop: Loop, kit: string | null): Pick<PatternPart, 'bars' | 'hits'> {
  const hits = snapHits(loop, kit);
  const firmHits = hits.filter(({ voice, velocity }) => velocity >= FIRM_VELOCITY[VOICE_LINES[voice]]);
  const mostBars = Math.min(loop.bars, MAX_LOOP_BARS);
  for (let bars = 1; ; bars++) {
    if (bars < mostBars && loop.bars % bars !== 0) continue;
    const steps = bars * stepsPerBar(loop.timeSig);
    const { start, wrongHits } = typicalStretch(firmHits, steps, Math.floor(loop.bars / bars));
    if (bars < mostBars && wrongHits > loop.bars / BARS_PER_STRAY_HIT) continue;
    const kept = hits.filter(({ step }) => step >= start && step < start + steps);
    return { bars, hits: kept.map((hit) => ({ ...hit, step: hit.step - start })) };
  }
}
