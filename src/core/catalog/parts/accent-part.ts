import { digitPositions, LOUDEST_DIGIT } from '@/core/music/bar';
import { roundTo } from '@/lib/numbers';

import type { PatternFacts } from '../types';
import { stepsPerBar, type PatternHit, type PatternPart, type Voice } from './types';

const LOUDEST_VELOCITY = 110;
/** Under this many hits a quarter, the hi-hat plays only the beats. */
const EIGHTH_HATS = 1.5;

/** One bar from the accents alone, under a plain hi-hat. A backbeat stands in where even those are unknown. */
export function accentPart(facts: PatternFacts): PatternPart {
  const { timeSig, swingUnit, groove } = facts;
  const hatsPerQuarter = roundTo(facts.hatsPerQuarter ?? (groove === 'sixteenth' ? 4 : 2), 1);
  const lines: [Voice, string][] = [
    ['kick', facts.kickAccents || '90000000'],
    ['snare', facts.snareAccents || '00009000'],
    ['closedHat', groove === 'sixteenth' ? '7565' : hatsPerQuarter < EIGHTH_HATS ? '7000' : '7050'],
  ];
  const steps = stepsPerBar(timeSig);
  const hits = digitPositions(timeSig, swingUnit).flatMap((position, digit) =>
    lines.flatMap(([voice, accents]): PatternHit[] => {
      const velocity = Math.round(
        (Number(accents[digit % accents.length]) / LOUDEST_DIGIT) * LOUDEST_VELOCITY,
      );
      return velocity > 0 ? [{ step: Math.round(position * steps), voice, velocity }] : [];
    }),
  );
  return { number: 1, timeSig, bars: 1, stepsPerBar: steps, swingUnit, hatsPerQuarter, hits };
}
