import { percent } from './numbers';
import { chanceOfSixteenths, type Style } from './pulse-model';
import { SIXTEENTH_HATS } from './rules';
import type { Rhythm } from './types';

export function decideGroove({
  hatsPerQuarter,
  drumPresence,
}: Style): Pick<Rhythm, 'groove' | 'grooveConfidence'> {
  const isSixteenth = hatsPerQuarter >= SIXTEENTH_HATS;
  const chance = chanceOfSixteenths(hatsPerQuarter);
  return {
    groove: isSixteenth ? 'sixteenth' : 'eighth',
    // Without drums there is no hi-hat to be sure of.
    grooveConfidence: percent((isSixteenth ? chance : 1 - chance) * (0.3 + 0.7 * drumPresence ** 2)),
  };
}
