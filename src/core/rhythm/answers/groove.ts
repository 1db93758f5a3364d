import type { Rhythm, RhythmFeatures } from '@/core/music/rhythm';
import { SIXTEENTH_HATS } from '@/core/music/rules';
import { clamp, percent, roundTo } from '@/lib/numbers';

import type { RhythmEstimate } from '../pulse/rhythm-estimate';

/** Without drums there is no hi-hat to be sure of, and the confidence falls to this. */
const CONFIDENCE_WITHOUT_DRUMS = 0.3;

type GrooveAnswer = Pick<Rhythm, 'groove' | 'grooveConfidence'> & Pick<RhythmFeatures, 'hatsPerQuarter'>;

/** The count is an estimate, since a mix hides some hits. It is kept on the likelier side of the rule's three. */
export function decideGroove({
  sixteenthChance,
  hatsPerQuarter,
  drumPresence,
}: Pick<RhythmEstimate, 'sixteenthChance' | 'hatsPerQuarter' | 'drumPresence'>): GrooveAnswer {
  const isSixteenth = sixteenthChance >= 0.5;
  const count = isSixteenth
    ? Math.max(SIXTEENTH_HATS, hatsPerQuarter)
    : clamp(hatsPerQuarter, 0, SIXTEENTH_HATS - 0.1);
  const trust = CONFIDENCE_WITHOUT_DRUMS + (1 - CONFIDENCE_WITHOUT_DRUMS) * drumPresence ** 2;
  return {
    groove: isSixteenth ? 'sixteenth' : 'eighth',
    grooveConfidence: percent(Math.max(sixteenthChance, 1 - sixteenthChance) * trust),
    hatsPerQuarter: roundTo(count, 2),
  };
}
