import type { Rhythm } from '@/core/music/rhythm';
import { SIXTEENTH_HATS } from '@/core/music/rules';
import { percent } from '@/lib/numbers';

import { chanceOfSixteenths, type RhythmEstimate } from '../pulse/pulse-model';

export function decideGroove({
  hatsPerQuarter,
  drumPresence,
}: RhythmEstimate): Pick<Rhythm, 'groove' | 'grooveConfidence'> {
  const isSixteenth = hatsPerQuarter >= SIXTEENTH_HATS;
  const chance = chanceOfSixteenths(hatsPerQuarter);
  return {
    groove: isSixteenth ? 'sixteenth' : 'eighth',
    // Without drums there is no hi-hat to be sure of.
    grooveConfidence: percent((isSixteenth ? chance : 1 - chance) * (0.3 + 0.7 * drumPresence ** 2)),
  };
}
